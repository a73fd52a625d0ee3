import { createParameters } from './expressions.js';
import { createScan, WHOLE } from './scan.js';

// With its defaults, PostgreSQL sorts on disk and reads a whole table for a few villages' rows.
const TUNING = `SET LOCAL work_mem = '64MB'; SET LOCAL random_page_cost = 1.1;
	SET LOCAL max_parallel_workers_per_gather = 0`;

const finite = (value) => (Number.isFinite(value) ? value : null);

const aggregatesOf = (node) =>
	node.aggregate ? [node] : (node.operands ?? []).flatMap(aggregatesOf);

function compute(node, figureOf) {
	if (node.aggregate) return finite(figureOf(node));
	if (!node.operation) return node.literal;
	return finite(node.operation.compute(...node.operands.map((each) => compute(each, figureOf))));
}

/** A formula's value from its aggregates' readers. If none of them found data, it has none. */
function valueOf(tree, readers, key) {
	const isEmpty = readers.size > 0 && [...readers.values()].every((read) => read(key) === null);
	return isEmpty ? null : compute(tree, (node) => readers.get(node)(key));
}

function plan(tree, scanOf, { groupBy }) {
	const aggregates = aggregatesOf(tree);
	const readersBy = (ask) => new Map(aggregates.map((node) => [node, ask(node)]));
	const whole = readersBy((node) => scanOf(node.source, node.window).forWhole(node));
	const canGroup =
		groupBy !== 'collective_type' || aggregates.every(({ source }) => source.collectiveType);
	// Within a single month, `latest` and `lastMonth` leave nothing out.
	const windowOf = (node) => (groupBy === 'month' ? undefined : node.window);
	const groups =
		canGroup && readersBy((node) => scanOf(node.source, windowOf(node)).forGroups(node));
	return () => ({
		total: valueOf(tree, whole, WHOLE),
		metActivity: [...whole].some(([{ source }, read]) => !source.since && read() !== null),
		valueAt: (key) => (groups ? valueOf(tree, groups, key) : null),
	});
}

async function runScans(db, scans, parameters) {
	const sql = scans
		.map((scan, index) => `SELECT ${index} AS scan, key::text, figures FROM (${scan.toSql()}) one`)
		.join(' UNION ALL ');
	await db.query(TUNING);
	const { rows } = await db.query(sql, parameters.values());
	for (const { scan, key, figures } of rows) scans[scan].results.set(key, figures);
}

/**
 * Works out checked formulas, in one query with a scan for each source and window.
 *
 * @param {object} db a client inside a transaction
 * @param {object[]} trees from `checkFormula`
 * @param {object} scope `{ villageIds, months, groupBy }`
 * @returns for each formula, its `total` over the scope, `valueAt(key)` for a month, a village
 *   id or a collective type, and whether it `metActivity` that is approved
 */
export async function evaluateFormulas(db, trees, scope) {
	const parameters = createParameters();
	const scans = new Map();
	function scanOf(source, window) {
		const name = `${source.name} ${window}`;
		if (!scans.has(name)) scans.set(name, createScan(source, window, scope, parameters.bind));
		return scans.get(name);
	}
	const outcomes = trees.map((tree) => plan(tree, scanOf, scope));
	if (scans.size > 0) await runScans(db, [...scans.values()], parameters);
	return outcomes.map((outcome) => outcome());
}
