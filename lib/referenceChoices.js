/** The registers that a session or story can point to. */
import { ageOf } from './ages.js';
import { indexById } from './collections.js';
import { joinParts } from './format.js';
import { ownName } from './recordText.js';
import { sortByText } from './sorting.js';

async function readOfType(store, entity, { villageId, chosen }) {
	const listed = await store.list(entity, { villageId });
	const isListed = listed.some(({ id }) => id === chosen);
	const kept = chosen && !isListed && (await store.get(entity, chosen, { villageId }));
	const homes = indexById(entity === 'member' ? await store.list('household', { villageId }) : []);
	return sortByText(listed.concat(kept || []), ownName).map((record) => ({
		entity,
		record,
		home: homes.get(record.householdId),
	}));
}

/**
 * `{ entity, record, home? }` for a village's registers of some types, and for the one already
 * `chosen` even if it has since been retired or moved.
 */
export async function readChoices(store, entities, place) {
	if (!place.villageId) return [];
	return (await Promise.all(entities.map((entity) => readOfType(store, entity, place)))).flat();
}

const DETAILS = {
	household: ({ record }) => joinParts(record.hamlet, record.phone),
	member: ({ record, home }, { t, rules }) =>
		joinParts(
			home && t('forms.householdOf', { name: home.headName }),
			t('forms.age', { years: ageOf(record.birthYear, rules.today) }),
		),
	collective: ({ record }, { format }) => format.choice('collectiveType', record.type),
	cohort: (_choice, { t }) => t('records.entity.cohort'),
};

const labelOf = ({ record }, { t }) =>
	joinParts(ownName(record), record.status === 'retired' && t('common.state.retired'));

/** Choices as a dropdown's options, each with what tells it from a namesake. */
export const asOptions = (choices, words) =>
	choices.map((choice) => ({
		value: choice.record.id,
		label: labelOf(choice, words),
		detail: DETAILS[choice.entity](choice, words),
	}));
