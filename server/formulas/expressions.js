const SQL_TYPES = { number: 'numeric', text: 'text', condition: 'boolean' };

/** A list without repeats. `placeOf(item)` adds the item if it is new and gives its index. */
export function createSlots() {
	const places = new Map();
	return {
		items: () => [...places.keys()],
		placeOf(item) {
			if (!places.has(item)) places.set(item, places.size);
			return places.get(item);
		},
	};
}

/** A query's parameters. `bind(value, type)` is the only way that a value enters its SQL. */
export function createParameters() {
	const { items, placeOf } = createSlots();
	return { values: items, bind: (value, type) => `$${placeOf(value) + 1}::${type}` };
}

function expressionSql(node, context) {
	const { operation, operands, field, literal, type } = node;
	if (operation) return operation.sql(...operands.map((each) => expressionSql(each, context)));
	if (!field) return context.bind(literal, SQL_TYPES[type]);
	const column = context.columnOf(field);
	return field.asOf ? field.asOf(column, context.month()) : column;
}

/**
 * SQL for an aggregate node.
 *
 * @param {object} context `bind`; `columnOf(field)`; `month()`, SQL for the month at whose end
 *   registers are read; and the `weight` column, if rows have one
 */
export const aggregateSql = ({ aggregate, value, condition }, context) =>
	aggregate.sql({
		value: value && expressionSql(value, context),
		filter: condition ? `FILTER (WHERE ${expressionSql(condition, context)})` : '',
		weight: context.weight,
	});
