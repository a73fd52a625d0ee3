import { dateIn } from '../lib/dates.js';
import { rulesFor } from '../schemas/rules.js';
import { photosLeft, queueOf, syncStateOf } from './changes.js';
import { keepMine, retry, takeServer, withdraw } from './choices.js';
import { openDatabase } from './database.js';
import { putDraft, readDraft, readDrafts, removeDraft } from './drafts.js';
import { StoreError } from './errors.js';
import { LAYOUT_VERSION, START_UP, UNSENT } from './layout.js';
import { listRecords } from './lists.js';
import { readRecord, viewOf } from './overlay.js';
import { remember } from './remember.js';
import { saveRecord, settleLocation } from './save.js';
import { pickVillages, readSetup, setupSources } from './setup.js';
import { stampVersion, stateOf } from './state.js';
import { latestMonths, monthsOf, returnedRecords } from './summaries.js';
import { bestTime } from './time.js';
import { SYNC_WANTED } from './topics.js';

const MINUTE_MS = 60_000;

/** A value as storage will give it back, and safe from a form that goes on changing it. */
const snapshot = (value) => JSON.parse(JSON.stringify(value));

/** What the unsynced count counts: a household with its members is one. */
const countedIdOf = ({ entity, record }) => (entity === 'member' ? record.householdId : record.id);

/**
 * Opens one user's records on this phone. Nothing here waits for the network, and a write has
 * reached storage when its promise resolves. docs/sync.md lists the methods.
 */
export async function openStore({ storage, clock, newId, user, project }) {
	const db = openDatabase(storage, user.id, newId);
	await db.read((reader) => reader.load(START_UP));
	if (stateOf(db).version > LAYOUT_VERSION) throw new StoreError('app_outdated');

	const session = { user, project };

	const reading =
		(read) =>
		(...args) =>
			db.read((reader) => read(reader, ...args));
	const writing =
		(write, ...topics) =>
		(...args) => {
			const given = args.map((arg) => arg && snapshot(arg));
			return db.write(async (tx) => {
				stampVersion(tx);
				await write(tx, ...given);
				tx.announce(...topics);
			});
		};

	const setup = remember(
		() => setupSources(db),
		() => readSetup(db, session),
	);
	const now = () => bestTime(clock.now(), stateOf(db).clockCheck);
	// Every render asks for the rules, and working out a zone's date is slow on a phone.
	const today = remember(
		() => [setup(), Math.floor(now() / MINUTE_MS)],
		() => dateIn(setup().project.settings.timeZone, now()),
	);
	const rules = remember(
		() => [setup(), today()],
		() => rulesFor({ ...setup(), now: now() }),
	);

	const describe = (change) => ({
		entity: change.entity,
		record: viewOf(db, change),
		syncState: syncStateOf(change),
		rejection: change.rejection,
		server: change.server,
		opened: change.opened,
		names: change.names,
		photosLeft: change.accepted ? photosLeft(change).length : 0,
	});
	const fromQueue = (compute) => remember(() => [db.all(UNSENT)], compute);

	const save = writing(async (tx, edits, { draftId, locate = [] } = {}) => {
		for (const edit of edits) {
			await saveRecord(tx, edit, { locate: locate.includes(edit.record.id) });
		}
		if (draftId) await removeDraft(tx, draftId);
	}, SYNC_WANTED);

	return {
		subscribe: db.subscribe,
		setup,
		rules,
		list: reading(listRecords),
		get: reading(readRecord),
		months: (entity) => monthsOf(db, entity),
		latestMonths: reading(latestMonths),
		returned: reading(returnedRecords),

		save,
		settleLocation: writing(settleLocation, SYNC_WANTED),
		retire: (entity, record) =>
			save([{ entity, record: { ...record, status: 'retired' }, opened: record }], {
				draftId: record.id,
			}),

		drafts: reading(readDrafts),
		getDraft: reading(readDraft),
		putDraft: writing(putDraft),
		removeDraft: writing(removeDraft),

		unsent: fromQueue(() => queueOf(db).map(describe)),
		unsentCount: fromQueue(() => new Set(db.all(UNSENT).map(countedIdOf)).size),
		keepMine: writing(keepMine, SYNC_WANTED),
		takeServer: writing(takeServer, SYNC_WANTED),
		retry: writing(retry, SYNC_WANTED),
		withdraw: writing(withdraw),
		holdVillages: writing(pickVillages, SYNC_WANTED),

		/** For the sync engine alone. */
		internals: { db, session, newId },
	};
}
