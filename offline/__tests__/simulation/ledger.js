/** Follows every save of a simulation by writing a number of its own into one field. */
import assert from 'node:assert/strict';

import { groupBy } from '../../../lib/collections.js';

const figureIn = (field) => ({
	read: (record) => record[field],
	write: (record, figure) => ({ ...record, [field]: figure }),
});

/** Where each record type carries the number of the save that made it. */
export const FIGURES = {
	household: figureIn('landAcres'),
	meeting: figureIn('womenCount'),
	member: {
		read: ({ name }) => Number(name.replace('Member ', '')),
		write: (record, figure) => ({ ...record, name: `Member ${figure}` }),
	},
	entry: {
		read: ({ values }) => values.savingsTotal,
		write: (record, savingsTotal) => ({ ...record, values: { ...record.values, savingsTotal } }),
	},
};

const FIRST_FIGURE = 100;
const EXPECTED_PROBLEMS = [null, 'unreachable', 'timeout', 'storage_full'];

export function createLedger() {
	const saves = [];
	const ranks = new Map();
	let nextFigure = FIRST_FIGURE;
	const rankOf = (id) => ranks.get(id) ?? ranks.set(id, ranks.size).get(id);

	async function save(phone, ...edits) {
		const figure = nextFigure++;
		const numbered = edits.map(({ entity, record, opened = null }) => ({
			entity,
			opened,
			record: FIGURES[entity].write(record, figure),
		}));
		try {
			await phone.store.save(numbered);
		} catch (error) {
			if (error.code === 'storage_full') return;
			throw error;
		}
		for (const { entity, record, opened } of edits) {
			rankOf(record.id);
			saves.push({
				phone,
				id: record.id,
				figure,
				saw: new Set([opened && FIGURES[entity].read(opened)]),
			});
		}
	}

	const savesOf = (phone, id) => saves.filter((each) => each.phone === phone && each.id === id);

	/** A phone's last save of a record, which replaced its earlier ones, is stored or in sight. */
	function assertNoneLost(history) {
		for (const each of saves.filter((one) => one === savesOf(one.phone, one.id).at(-1))) {
			const { phone, id, figure, isGivenUp } = each;
			const waiting = phone.store.unsent().find(({ record }) => record.id === id);
			const isInSight =
				Boolean(waiting?.server ?? waiting?.rejection) &&
				FIGURES[waiting.entity].read(waiting.record) === figure;
			const isStored = history.get(id)?.includes(figure) ?? false;
			assert.ok(isStored || isInSight || isGivenUp, `save ${figure} is lost`);
			assert.ok(!(isStored && isInSight), `save ${figure} is on the server but shown as waiting`);
		}
	}

	/** Each save is applied once, and replaces only its own phone's figure or one that she saw. */
	function assertAppliedOnceAndKnowingly(history) {
		for (const [id, figures] of history) {
			assert.equal(new Set(figures).size, figures.length, `applied twice: ${figures}`);
			const authors = figures.map((figure) =>
				saves.find((each) => each.id === id && each.figure === figure),
			);
			authors.slice(1).forEach(({ phone, figure }, index) => {
				const knew =
					authors[index]?.phone === phone ||
					savesOf(phone, id).some(({ saw }) => saw.has(figures[index]));
				assert.ok(knew, `save ${figure} silently overwrote ${figures[index]}`);
			});
		}
	}

	return {
		rankOf,
		save,
		noteProblem: (problem) => assert.ok(EXPECTED_PROBLEMS.includes(problem), problem),
		keepMine(phone, { entity, server }) {
			savesOf(phone, server.id).at(-1).saw.add(FIGURES[entity].read(server));
			return phone.store.keepMine(server.id);
		},
		takeServer(phone, { server }) {
			savesOf(phone, server.id).at(-1).isGivenUp = true;
			return phone.store.takeServer(server.id);
		},
		/** Checks the saves against the versions that phones pushed, as the audit log has them. */
		check(versions) {
			const followed = groupBy(
				versions.filter(({ entity }) => FIGURES[entity]),
				({ record }) => record.id,
			);
			const figureOf = ({ entity, record }) => FIGURES[entity].read(record);
			const history = new Map([...followed].map(([id, list]) => [id, list.map(figureOf)]));
			assertNoneLost(history);
			assertAppliedOnceAndKnowingly(history);
		},
	};
}
