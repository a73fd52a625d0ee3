const FORM_PARAMS = {
	entry: ({ toolCode, subjectId, month }) => ({ tool: toolCode, subjectId, month }),
	member: ({ id, householdId }) => ({ id, householdId }),
	session: ({ id, kind }) => ({ id, kind }),
};

/** The address of the form for a record, or for a draft's values. */
export const editHref = (entity, record) => ({
	pathname: `/edit/${entity}`,
	params: FORM_PARAMS[entity]?.(record) ?? { id: record.id },
});
