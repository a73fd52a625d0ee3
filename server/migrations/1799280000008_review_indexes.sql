-- The review queue reads each village's oldest waiting records, tool by tool.
CREATE INDEX entries_waiting ON entries (village_id, tool_code, seq)
	WHERE review_state = 'submitted' AND status = 'active';
CREATE INDEX sessions_waiting ON sessions (village_id, kind, seq)
	WHERE review_state = 'submitted' AND status = 'active';
CREATE INDEX meetings_waiting ON meetings (village_id, seq)
	WHERE review_state = 'submitted' AND status = 'active';
CREATE INDEX events_waiting ON events (village_id, seq)
	WHERE review_state = 'submitted' AND status = 'active';
CREATE INDEX stories_waiting ON stories (village_id, seq)
	WHERE review_state = 'submitted' AND status = 'active';

-- The list of retired records finds the few among these many rows.
CREATE INDEX households_restorable ON households (village_id, seq) WHERE status = 'retired';
CREATE INDEX members_restorable ON members (village_id, seq) WHERE status = 'retired';
CREATE INDEX entries_restorable ON entries (village_id, seq) WHERE status = 'retired';
CREATE INDEX sessions_restorable ON sessions (village_id, seq) WHERE status = 'retired';
