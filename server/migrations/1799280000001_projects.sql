CREATE DOMAIN record_status AS text CHECK (VALUE IN ('active', 'retired'));

-- In every table, `seq` is the project's change counter when the row was last written.
CREATE TABLE projects (
	id uuid PRIMARY KEY,
	name text NOT NULL,
	active_from date NOT NULL,
	settings jsonb NOT NULL,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL
);

-- A writer holds this row's lock until it commits, so changes become visible in counter order.
CREATE TABLE change_counters (
	project_id uuid PRIMARY KEY REFERENCES projects DEFERRABLE INITIALLY DEFERRED,
	seq bigint NOT NULL DEFAULT 0,
	mark uuid
);

-- One random mark for each write. A phone whose mark is missing has outlived a restore.
CREATE TABLE change_marks (
	mark uuid PRIMARY KEY,
	project_id uuid NOT NULL REFERENCES projects
);

CREATE TABLE villages (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL REFERENCES projects,
	name text NOT NULL,
	block text NOT NULL,
	district text NOT NULL,
	status record_status NOT NULL,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	UNIQUE (id, project_id)
);
CREATE INDEX ON villages (project_id, seq);

CREATE TABLE indicators (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL REFERENCES projects,
	code text NOT NULL,
	name text NOT NULL,
	name_hi text,
	level text NOT NULL CHECK (level IN ('performance', 'intermediate_outcome')),
	formula text NOT NULL,
	unit text NOT NULL,
	target numeric,
	question jsonb,
	position integer NOT NULL,
	status record_status NOT NULL,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	UNIQUE (project_id, code)
);

CREATE TABLE templates (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL REFERENCES projects,
	name text NOT NULL,
	name_hi text,
	indicator_codes text[] NOT NULL,
	group_by text NOT NULL CHECK (group_by IN ('village', 'month', 'collective_type')),
	status record_status NOT NULL,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL
);
CREATE INDEX ON templates (project_id);
