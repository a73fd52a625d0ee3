CREATE DOMAIN review_state AS text CHECK (VALUE IN ('submitted', 'approved', 'returned'));
CREATE DOMAIN head_count AS integer CHECK (VALUE BETWEEN 0 AND 5000);

-- The subject lies in one of three tables, so each has a generated column with a foreign key.
CREATE TABLE entries (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL,
	village_id uuid NOT NULL,
	tool_code text NOT NULL
		CHECK (tool_code IN ('collective_progress', 'technician', 'program_household')),
	subject_id uuid NOT NULL,
	collective_id uuid REFERENCES collectives
		GENERATED ALWAYS AS (CASE WHEN tool_code = 'collective_progress' THEN subject_id END) STORED,
	member_id uuid REFERENCES members
		GENERATED ALWAYS AS (CASE WHEN tool_code = 'technician' THEN subject_id END) STORED,
	household_id uuid REFERENCES households
		GENERATED ALWAYS AS (CASE WHEN tool_code = 'program_household' THEN subject_id END) STORED,
	month text COLLATE "C" NOT NULL CHECK (month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
	"values" jsonb NOT NULL,
	location jsonb,
	review_state review_state NOT NULL,
	review_comment text,
	status record_status NOT NULL,
	created_by uuid NOT NULL REFERENCES users,
	updated_by uuid NOT NULL REFERENCES users,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	FOREIGN KEY (village_id, project_id) REFERENCES villages (id, project_id),
	UNIQUE (subject_id, month, tool_code)
);
CREATE INDEX ON entries (village_id, seq);

CREATE TABLE sessions (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL,
	village_id uuid NOT NULL,
	kind text NOT NULL CHECK (kind IN ('attendance', 'enterprise_school')),
	date date NOT NULL,
	topic text NOT NULL,
	facilitator proper_name NOT NULL,
	group_id uuid NOT NULL,
	present_member_ids uuid[] NOT NULL CHECK (cardinality(present_member_ids) >= 1),
	location jsonb,
	review_state review_state NOT NULL,
	review_comment text,
	status record_status NOT NULL,
	created_by uuid NOT NULL REFERENCES users,
	updated_by uuid NOT NULL REFERENCES users,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	FOREIGN KEY (village_id, project_id) REFERENCES villages (id, project_id)
);
CREATE INDEX ON sessions (village_id, seq);

CREATE TABLE meetings (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL,
	village_id uuid NOT NULL,
	date date NOT NULL,
	men_count head_count NOT NULL,
	women_count head_count NOT NULL,
	issues text,
	actions text,
	location jsonb,
	review_state review_state NOT NULL,
	review_comment text,
	status record_status NOT NULL,
	created_by uuid NOT NULL REFERENCES users,
	updated_by uuid NOT NULL REFERENCES users,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	FOREIGN KEY (village_id, project_id) REFERENCES villages (id, project_id)
);
CREATE INDEX ON meetings (village_id, seq);

CREATE TABLE events (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL,
	village_id uuid NOT NULL,
	type text NOT NULL,
	date date NOT NULL,
	place text NOT NULL,
	female_count head_count NOT NULL,
	male_count head_count NOT NULL,
	summary text,
	location jsonb,
	review_state review_state NOT NULL,
	review_comment text,
	status record_status NOT NULL,
	created_by uuid NOT NULL REFERENCES users,
	updated_by uuid NOT NULL REFERENCES users,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	FOREIGN KEY (village_id, project_id) REFERENCES villages (id, project_id)
);
CREATE INDEX ON events (village_id, seq);

CREATE TABLE stories (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL,
	village_id uuid NOT NULL,
	date date NOT NULL,
	title text NOT NULL,
	body text NOT NULL,
	linked_type text NOT NULL CHECK (linked_type IN ('household', 'member', 'collective')),
	linked_id uuid NOT NULL,
	photo_paths text[] NOT NULL CHECK (cardinality(photo_paths) <= 3),
	consent boolean NOT NULL CHECK (consent),
	location jsonb,
	review_state review_state NOT NULL,
	review_comment text,
	status record_status NOT NULL,
	created_by uuid NOT NULL REFERENCES users,
	updated_by uuid NOT NULL REFERENCES users,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	FOREIGN KEY (village_id, project_id) REFERENCES villages (id, project_id)
);
CREATE INDEX ON stories (village_id, seq);

CREATE TABLE story_photos (
	story_id uuid NOT NULL REFERENCES stories,
	name text NOT NULL,
	content_type text NOT NULL,
	bytes bytea NOT NULL,
	PRIMARY KEY (story_id, name)
);
