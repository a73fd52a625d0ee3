import { ACTIVITY_NAMES, ENTITIES } from '../schemas/entities.js';

/** The field that tells apart the tools that share a record type. */
const TOOL_FIELDS = { entry: 'toolCode', session: 'kind' };

function toolsOf(entity) {
	const field = TOOL_FIELDS[entity];
	if (!field) return [[entity, { entity, where: {} }]];
	const { choices } = ENTITIES[entity].fields[field];
	return choices.map((code) => [code, { entity, where: { [field]: code } }]);
}

/** Every tool by its code: the `entity` that it records, and `where`, the values that mark it. */
export const ACTIVITY_TOOLS = Object.fromEntries(ACTIVITY_NAMES.flatMap(toolsOf));

export const TOOL_CODES = Object.keys(ACTIVITY_TOOLS);

/** The tools that are not monthly. Each has a plain list of its records. */
export const LISTED_TOOLS = TOOL_CODES.filter((code) => ACTIVITY_TOOLS[code].entity !== 'entry');

/** The code of an activity's tool, if its type is shared by several. */
export const toolOf = (entity, record) => record[TOOL_FIELDS[entity]];

/** The address of an activity's own screen. An entry's says where to find it on the phone. */
export const recordHref = (entity, { id, villageId, month }) => ({
	pathname: `/record/${entity}/${id}`,
	params: month ? { villageId, month } : {},
});
