-- `record` is the whole version as accepted and `at` is its updatedAt. `change_id` is the
-- phone's id for the change, by which a repeated push gets its first answer.
CREATE TABLE audit_log (
	id uuid NOT NULL DEFAULT gen_random_uuid(),
	project_id uuid NOT NULL,
	seq bigint NOT NULL,
	entity text NOT NULL,
	record_id uuid NOT NULL,
	user_id uuid NOT NULL REFERENCES users,
	action text NOT NULL
		CHECK (action IN ('create', 'update', 'retire', 'restore', 'approve', 'return')),
	at timestamptz NOT NULL,
	change_id text COLLATE "C",
	record jsonb NOT NULL,
	PRIMARY KEY (project_id, seq)
);
CREATE INDEX ON audit_log (record_id);
CREATE UNIQUE INDEX ON audit_log (change_id, project_id) WHERE change_id IS NOT NULL;

CREATE TABLE conflict_copies (
	project_id uuid NOT NULL REFERENCES projects,
	change_id text NOT NULL,
	entity text NOT NULL,
	record_id uuid NOT NULL,
	user_id uuid NOT NULL REFERENCES users,
	at timestamptz NOT NULL,
	record jsonb NOT NULL,
	PRIMARY KEY (project_id, change_id)
);
CREATE INDEX ON conflict_copies (record_id);

-- Tells the phones of the old village to drop a record.
CREATE TABLE record_moves (
	record_id uuid NOT NULL,
	seq bigint NOT NULL,
	from_village_id uuid NOT NULL REFERENCES villages,
	to_village_id uuid NOT NULL REFERENCES villages,
	PRIMARY KEY (record_id, seq)
);
CREATE INDEX ON record_moves (from_village_id, seq);

CREATE FUNCTION refuse_statement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION '% on % is refused: collected data is retired, never erased', TG_OP, TG_TABLE_NAME;
END
$$;

DO $$
DECLARE
	kept text;
	guard constant text := 'CREATE TRIGGER keep_rows BEFORE %s ON %I EXECUTE FUNCTION refuse_statement()';
BEGIN
	FOREACH kept IN ARRAY ARRAY[
		'projects', 'villages', 'users', 'indicators', 'templates', 'households', 'members',
		'collectives', 'cohorts', 'entries', 'sessions', 'meetings', 'events', 'stories'
	] LOOP
		EXECUTE format(guard, 'DELETE OR TRUNCATE', kept);
	END LOOP;
	FOREACH kept IN ARRAY ARRAY[
		'audit_log', 'conflict_copies', 'story_photos', 'record_moves', 'change_marks'
	] LOOP
		EXECUTE format(guard, 'UPDATE OR DELETE OR TRUNCATE', kept);
	END LOOP;
END
$$;
