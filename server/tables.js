import { ENTITIES } from '../schemas/entities.js';

const SQL_TYPES = {
	text: 'text',
	longText: 'text',
	phone: 'text',
	choice: 'text',
	option: 'text',
	month: 'text',
	decimal: 'numeric',
	money: 'numeric',
	count: 'integer',
	year: 'integer',
	flag: 'boolean',
	date: 'date',
	reference: 'uuid',
	memberList: 'uuid[]',
	photos: 'text[]',
	location: 'jsonb',
	values: 'jsonb',
};

const recordFields = ({ fields, reviewed }) => ({
	villageId: 'uuid',
	...Object.fromEntries(Object.entries(fields).map(([name, { kind }]) => [name, SQL_TYPES[kind]])),
	...(reviewed && { reviewState: 'text', reviewComment: 'text' }),
	status: 'text',
	createdBy: 'uuid',
	updatedBy: 'uuid',
});

const FIELDS = {
	project: { name: 'text', activeFrom: 'date', settings: 'jsonb' },
	village: { name: 'text', block: 'text', district: 'text', status: 'text' },
	user: { accountId: 'uuid', name: 'text', role: 'text', villageIds: 'uuid[]', status: 'text' },
	indicator: {
		code: 'text',
		name: 'text',
		nameHi: 'text',
		level: 'text',
		formula: 'text',
		unit: 'text',
		target: 'numeric',
		question: 'jsonb',
		position: 'integer',
		status: 'text',
	},
	template: {
		name: 'text',
		nameHi: 'text',
		indicatorCodes: 'text[]',
		groupBy: 'text',
		status: 'text',
	},
	...Object.fromEntries(Object.values(ENTITIES).map((type) => [type.name, recordFields(type)])),
};

/** SQL that gives a timestamp column as the API writes it. */
export const isoTime = (column) =>
	`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function describeTable(entity, fields) {
	const columns = Object.entries({ id: 'uuid', ...fields, updatedAt: 'timestamptz' }).map(
		([field, type]) => ({
			field,
			type,
			column: `"${field.replace(/[A-Z]/g, '_$&').toLowerCase()}"`,
		}),
	);
	const shown = ({ field, column }) =>
		`${field === 'updatedAt' ? isoTime(column) : column} AS "${field}"`;
	return {
		entity,
		name: `${entity.replace(/y$/, 'ie')}s`,
		columns,
		selectList: columns.map(shown).join(', '),
	};
}

/**
 * The table of everything that syncs, parents first: its `name`, its `columns`, and a
 * `selectList` that gives a row in the API's shape.
 */
export const TABLES = Object.fromEntries(
	Object.entries(FIELDS).map(([entity, fields]) => [entity, describeTable(entity, fields)]),
);

/** One query over several tables: `sqlOf(table)` for each entity, joined by UNION ALL. */
export const acrossTables = (entities, sqlOf) =>
	entities.map((entity) => sqlOf(TABLES[entity])).join(' UNION ALL ');
