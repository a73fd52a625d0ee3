import { ENTITIES, ENTITY_NAMES } from '../../schemas/entities.js';
import { TOOLS, valueFields } from '../../schemas/entry.js';
import { TABLES } from '../tables.js';
import { asList, csvFile, inside, named, plain, text } from './columns.js';
import * as source from './sources.js';

const POINTS_TO = { villageId: ['village'], createdBy: ['user'], updatedBy: ['user'] };
const BY_TYPE = { text, 'text[]': asList };

function columnsOfField(entity, { field, type }) {
	const { fields, parent } = ENTITIES[entity] ?? {};
	const kind = fields?.[field]?.kind;
	// A list of ids has a file of its own.
	if (type === 'uuid[]') return [];
	if (POINTS_TO[field]) return named(field, POINTS_TO[field]);
	if (field === parent) return named(field, fields[field].to(), { withStatus: true });
	if (kind === 'reference') return named(field);
	if (kind === 'location') {
		return ['lat', 'lng', 'accuracy'].map((key) => inside(field, key, 'decimal'));
	}
	return (BY_TYPE[type] ?? plain)(field);
}

/** The columns of every field of an entity. `instead` gives other columns for some fields. */
const columnsOf = (entity, instead = {}) =>
	TABLES[entity].columns.map((column) => instead[column.field] ?? columnsOfField(entity, column));

const entityFile = (entity) =>
	csvFile(TABLES[entity].name, source.rowsOf(entity), columnsOf(entity));

function entriesFile(toolCode, rules) {
	const answers = Object.entries(valueFields(toolCode, rules));
	const columns = [
		columnsOf('entry', {
			subjectId: named('subjectId', [TOOLS[toolCode].subject], { withStatus: true }),
			values: answers.map(([key, { kind }]) => inside('values', key, kind)),
		}),
		plain('replaced'),
	];
	// Entries are most of a project, and sorting them would hold up the stream.
	return csvFile(`entries_${toolCode}`, source.entriesOf(toolCode), columns, { sorted: false });
}

const listedMember = named('memberId', ['member'], { withStatus: true });

function membershipFile(entity) {
	const owner = `${entity}Id`;
	return csvFile(
		`${entity}_members`,
		source.itemsOf(entity, 'memberIds', { owner, item: 'memberId' }),
		[named(owner, [entity], { withStatus: true }), listedMember],
	);
}

const HISTORY_COLUMNS = [
	['at', 'entity', 'recordId'].map(plain),
	text('recordName'),
	named('userId', ['user']),
	plain('record'),
];

/** Every CSV file of a project's export. Its `rules` name the household questions. */
export const csvFilesOf = (rules) => [
	...['project', 'village', 'indicator', 'template'].map(entityFile),
	csvFile('pick_lists', source.PICK_LISTS, [
		['list', 'code'].map(text),
		['en', 'hi'].map((language) => inside('label', language)),
		plain('hidden'),
	]),
	csvFile('users', source.USERS, columnsOf('user', { accountId: text('email') })),
	csvFile(
		'user_villages',
		source.itemsOf('user', 'villageIds', { owner: 'userId', item: 'villageId' }),
		[named('userId', ['user']), named('villageId', ['village'])],
	),
	...ENTITY_NAMES.filter((entity) => entity !== 'entry').map(entityFile),
	...['collective', 'cohort'].map(membershipFile),
	csvFile(
		'attendance',
		source.itemsOf('session', 'presentMemberIds', { owner: 'sessionId', item: 'memberId' }),
		[
			['sessionId', 'kind', 'date', 'reviewState', 'status'].map(plain),
			text('topic'),
			listedMember,
		],
	),
	...Object.keys(TOOLS).map((toolCode) => entriesFile(toolCode, rules)),
	csvFile('conflict_copies', source.CONFLICT_COPIES, HISTORY_COLUMNS),
	csvFile('audit_log', source.AUDIT_LOG, [['id', 'action'].map(plain), HISTORY_COLUMNS]),
];
