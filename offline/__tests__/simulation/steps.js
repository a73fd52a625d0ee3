/** What can happen in a simulated week: each step is plain data that names one of `ACTIONS`. */
import fc from 'fast-check';

import { aHousehold, aMeeting, aMember, anEntry } from '../../../dev/records.js';
import { FATES, meanwhile } from '../support/link.js';
import { FIGURES } from './ledger.js';

const oneOf = (items, pick) => items[pick % items.length];

/** Ids are random, so a seed picks by the order in which records were first made. */
const pickFrom = ({ ledger }, records, pick) =>
	oneOf(
		records.toSorted((a, b) => ledger.rankOf(a.id) - ledger.rankOf(b.id)),
		pick,
	);

const pickRecord = async (world, phone, entity, pick) =>
	pickFrom(world, await phone.store.list(entity), pick);

async function edit(world, phone, { entity, pick }, fieldsFor = () => ({})) {
	const opened = await pickRecord(world, phone, entity, pick);
	if (opened)
		await world.ledger.save(phone, { entity, opened, record: { ...opened, ...fieldsFor(opened) } });
}

function fateOf(world, phone, step, name) {
	if (name === 'editedMeanwhile') return meanwhile(() => edit(world, phone, step));
	if (name !== 'delayed') return FATES[name];
	return (send) => {
		world.delayed.push(send);
		return FATES.requestLost();
	};
}

export const ACTIONS = {
	edit,

	async register({ ledger }, phone, { pick }) {
		const record = aHousehold(oneOf(phone.store.setup().villages, pick).id);
		await ledger.save(
			phone,
			{ entity: 'household', record },
			{ entity: 'member', record: aMember(record) },
		);
	},

	holdMeeting: ({ ledger }, phone, { pick }) =>
		ledger.save(phone, {
			entity: 'meeting',
			record: aMeeting(oneOf(phone.store.setup().villages, pick).id),
		}),

	async enterMonth(world, phone, { pick }) {
		const collective = await pickRecord(world, phone, 'collective', pick);
		if (!collective) return;
		const record = anEntry(
			'collective_progress',
			collective,
			oneOf(['2025-04', '2025-05', '2025-07'], pick),
		);
		const opened = await phone.read('entry', record);
		await world.ledger.save(phone, { entity: 'entry', record, opened });
	},

	redate: (world, phone, { pick }) =>
		edit(world, phone, { entity: 'meeting', pick }, () => ({
			date: oneOf(['2025-05-02', '2025-08-09'], pick),
		})),

	move: (world, phone, { pick }) =>
		edit(
			world,
			phone,
			{ entity: oneOf(['household', 'household', 'meeting'], pick), pick },
			({ villageId }) => ({
				villageId: world.villageIds.find((id) => id !== villageId),
			}),
		),

	retire: (world, phone, step) => edit(world, phone, step, () => ({ status: 'retired' })),

	async openForm(world, phone, { entity, pick }) {
		const opened = await pickRecord(world, phone, entity, pick);
		if (opened) phone.form = { entity, opened, record: opened };
	},

	async saveForm({ ledger }, phone) {
		if (phone.form) await ledger.save(phone, phone.form);
		phone.form = null;
	},

	async sync(world, phone, step) {
		for (const method of ['push', 'pull']) {
			phone.link.plan(method, ...step[method].map((name) => fateOf(world, phone, step, name)));
		}
		world.ledger.noteProblem(await phone.trySync());
	},

	async kill(world, phone, step) {
		phone.storage.writesLeft = step.pick;
		await edit(world, phone, step);
		await ACTIONS.sync(world, phone, step);
		await phone.relaunch();
	},

	async settle({ ledger }, phone, { pick }) {
		const choose = oneOf([ledger.keepMine, ledger.keepMine, ledger.takeServer], pick);
		for (const conflict of phone.store.unsent().filter(({ server }) => server)) {
			await choose(phone, conflict);
		}
	},

	reassign({ villageIds: [first, second], assign }, phone, { pick }) {
		return assign(phone.person, oneOf([[first], [second], [first, second], [first, second]], pick));
	},

	async review(world, _phone, { pick }) {
		const { entry = [], meeting = [] } = (await world.admin.pullAll()).records;
		const submitted = [...entry, ...meeting].filter(
			({ status, reviewState }) => status === 'active' && reviewState === 'submitted',
		);
		const record = pickFrom(world, submitted, pick);
		if (record) await world.admin.review(oneOf(['approve', 'return'], pick), record, 'Look again');
	},
};

const WEIGHTS = { sync: 8, edit: 5, kill: 2, settle: 2, enterMonth: 2, saveForm: 2 };
const weighted = Object.keys(ACTIONS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name));
const fates = fc.array(fc.constantFrom(...Object.keys(FATES), 'delayed', 'editedMeanwhile'), {
	maxLength: 2,
});

/** Weeks of 30 to 50 steps over a number of phones. */
export const weeksOf = (phoneCount) =>
	fc.array(
		fc.noBias(
			fc.record({
				action: fc.constantFrom(...weighted),
				phone: fc.nat(phoneCount - 1),
				entity: fc.constantFrom(...Object.keys(FIGURES)),
				pick: fc.nat(7),
				push: fates,
				pull: fates,
			}),
		),
		{ minLength: 30, maxLength: 50 },
	);
