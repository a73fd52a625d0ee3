-- Indicators read approved activities by village and period. A push writes submitted rows,
-- which never enter these indexes.
CREATE INDEX entries_approved ON entries (tool_code, village_id, month) INCLUDE (subject_id)
	WHERE review_state = 'approved' AND status = 'active';
CREATE INDEX sessions_approved ON sessions (village_id, date)
	WHERE review_state = 'approved' AND status = 'active';

-- These find the few records whose members and entries are left out, without reading the rest.
CREATE INDEX households_retired ON households (id) WHERE status = 'retired';
CREATE INDEX collectives_retired ON collectives (id) WHERE status = 'retired';
