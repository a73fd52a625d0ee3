import { dateIn, monthOfDate, monthsBetween, shiftMonth } from '../../lib/dates.js';
import { ENTITIES } from '../../schemas/entities.js';
import { PRESET_SETTINGS } from '../../server/presets/settings.js';
import { listRows } from '../../server/queries/rows.js';
import { hashPassword } from '../../server/services/passwords.js';
import { createProject } from '../../server/services/projects.js';
import { editedVersion, nextVersion } from '../../server/services/versions.js';
import { changeProject } from '../../server/services/writer.js';
import { addUsers, addVillages } from '../staff.js';
import { createDice } from './dice.js';
import { DEV_LOGINS } from './logins.js';
import { inventVillage } from './village.js';
import { VILLAGES } from './words.js';

const TARGETS = {
	households_registered: 400,
	collectives_bank_linked: 80,
	total_savings: 750_000,
	women_attendance_share: 60,
	active_entrepreneurs: 40,
	people_trained: 300,
	kitchen_garden: 75,
};

/** Today, and the `count` months that end with it. */
export function recentMonths(clock, count) {
	const today = dateIn(PRESET_SETTINGS.timeZone, clock.now());
	const thisMonth = monthOfDate(today);
	return { today, months: monthsBetween(shiftMonth(thisMonth, 1 - count), thisMonth) };
}

/** Past months are approved. Of this month, most is waiting and a few groups' entries came back. */
function reviewOf(dice, { entity, record }, thisMonth) {
	if (ENTITIES[entity].monthOf(record) < thisMonth || dice.chance(0.4)) {
		return { action: 'approve', reviewState: 'approved' };
	}
	const reviewComment = 'Please check the savings against the passbook.';
	const comesBack = record.toolCode === 'collective_progress' && dice.chance(0.25);
	return comesBack ? { action: 'return', reviewState: 'returned', reviewComment } : {};
}

/** Fills villages with records by `worker`, reviewed by `supervisor`. One joins each month. */
async function fillVillages(deps, { project, villages, worker, supervisor, calendar }) {
	const dice = createDice(7);
	for (const [index, village] of villages.entries()) {
		const sinceJoining = { ...calendar, months: calendar.months.slice(index) };
		const saved = await changeProject(deps, { project, user: worker }, async (writer) => {
			const versions = inventVillage(dice, village.id, index, sinceJoining).map(
				([entity, record]) => editedVersion(entity, null, record, writer),
			);
			await writer.write(versions);
			return versions.filter(({ entity }) => ENTITIES[entity].reviewed);
		});
		await changeProject(deps, { project, user: supervisor }, ({ write, now }) =>
			write(
				saved.flatMap((version) => {
					const { action, ...fields } = reviewOf(dice, version, calendar.months.at(-1));
					return action
						? { ...nextVersion(version.entity, version.record, fields, now), action }
						: [];
				}),
			),
		);
	}
}

const setTargets = (deps, owner) =>
	changeProject(deps, owner, async ({ db, projectId, write, now }) => {
		const indicators = await listRows(db, 'indicator', projectId);
		await write(
			indicators
				.filter(({ code }) => TARGETS[code])
				.map((row) => nextVersion('indicator', row, { target: TARGETS[row.code] }, now)),
		);
	});

/** Creates the sample project, unless the database has a project. Returns whether it did. */
export async function seedOnce(deps) {
	if ((await deps.pool.query('SELECT FROM projects LIMIT 1')).rowCount > 0) return false;
	await seedSampleProject(deps);
	return true;
}

/** Creates the sample project: 6 villages, 300 households, 30 collectives and 12 months. */
export async function seedSampleProject(deps) {
	const calendar = recentMonths(deps.clock, 12);
	const passwordHash = await hashPassword(DEV_LOGINS.admin.password);
	const owner = await createProject(
		deps,
		{ name: 'Sakhi Livelihoods Project', activeFrom: `${calendar.months[0]}-01` },
		{ ...DEV_LOGINS.admin, passwordHash },
	);
	const villages = await addVillages(deps, owner, VILLAGES);
	const [worker, supervisor] = await addUsers(
		deps,
		owner,
		[DEV_LOGINS.worker, DEV_LOGINS.supervisor].map((person) => ({
			...person,
			passwordHash,
			villageIds: villages.slice(0, person.villageCount).map(({ id }) => id),
		})),
	);
	const { project } = owner;
	await fillVillages(deps, { project, villages, worker, supervisor, calendar });
	await setTargets(deps, owner);
	return { project, villages };
}
