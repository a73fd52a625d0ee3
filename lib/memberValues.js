/** Members as forms hold them. A new household's form has its own under `members`. */
import { recordSchema } from '../schemas/entities.js';
import { birthYearFrom } from './ages.js';
import { isSameName } from './duplicates.js';
import { blankValues } from './formOpening.js';
import { isHead } from './households.js';
import { tidyLine } from './text.js';

const TYPED_FIELDS = ['name', 'birthYear', 'sex', 'relation', 'isTechnician', 'isEntrepreneur'];
const SPOUSE_SEX = { f: 'm', m: 'f' };

/** A member's form values as a record. Her age may stand in place of the birth year. */
export const memberRecordOf = (values, today) => ({
	...values,
	birthYear: birthYearFrom(values.birthYear, today),
});

/** A member of a new household, before anything is typed. */
export const blankMember = (id, rules) => ({ ...blankValues('member', rules), id });

/** Whether anything has been entered for a member of a new household. */
export const hasTyping = (member) => TYPED_FIELDS.some((name) => member[name]);

const joiningRecordOf = (member, { id, villageId, headName, registeredOn }, today) => ({
	...memberRecordOf(member, today),
	...(member.isHead && { name: headName, relation: 'head' }),
	householdId: id,
	villageId,
	registeredOn,
});

/**
 * The members to save with a household's form values, each with her `path` in the form. The one
 * marked `isHead` takes the head's name. Any other who was left blank is no member.
 */
export const joiningMembers = (household, today) =>
	(household.members ?? []).flatMap((member, index) => {
		if (!member.isHead && !hasTyping(member)) return [];
		const record = joiningRecordOf(member, household, today);
		return { entity: 'member', record, path: `members.${index}` };
	});

/** The clean records of those joining members who lack nothing. */
export const completeMembers = (household, rules) =>
	joiningMembers(household, rules.today).flatMap(
		({ record }) => recordSchema('member', rules).safeParse(record).data ?? [],
	);

/**
 * When an `opened` household gets another head name, the head `member` who still has the old one,
 * and whether renaming her `isWanted`. Unless the form says, it is for a new spelling only: quite
 * another name may be a new head.
 */
export function headRenaming({ headName, renameHead }, opened, members) {
	const member = members.find((one) => isHead(one) && one.name === opened.headName);
	if (!member || tidyLine(headName) === member.name) return null;
	return { member, isWanted: renameHead ?? isSameName(headName, member.name) };
}

/** The sex to offer for a role: for the head's spouse, the other one. */
export function likelySex(relation, members) {
	const head = members.find((member) => member.isHead || isHead(member));
	return relation === 'spouse' ? SPOUSE_SEX[head?.sex] : undefined;
}
