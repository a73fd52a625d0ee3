CREATE DOMAIN proper_name AS text CHECK (char_length(VALUE) BETWEEN 2 AND 80);

CREATE TABLE households (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL,
	village_id uuid NOT NULL,
	head_name proper_name NOT NULL,
	category text NOT NULL,
	phone text,
	land_acres numeric NOT NULL CHECK (land_acres BETWEEN 0 AND 500),
	hamlet text,
	lat double precision,
	lng double precision,
	registered_on date NOT NULL,
	status record_status NOT NULL,
	created_by uuid NOT NULL REFERENCES users,
	updated_by uuid NOT NULL REFERENCES users,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	FOREIGN KEY (village_id, project_id) REFERENCES villages (id, project_id)
);
CREATE INDEX ON households (village_id, seq);

CREATE TABLE members (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL,
	village_id uuid NOT NULL,
	household_id uuid NOT NULL REFERENCES households,
	name proper_name NOT NULL,
	sex text NOT NULL CHECK (sex IN ('f', 'm', 'other')),
	birth_year integer NOT NULL CHECK (birth_year >= 1920),
	relation text NOT NULL,
	is_technician boolean NOT NULL,
	is_entrepreneur boolean NOT NULL,
	registered_on date NOT NULL,
	status record_status NOT NULL,
	created_by uuid NOT NULL REFERENCES users,
	updated_by uuid NOT NULL REFERENCES users,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	FOREIGN KEY (village_id, project_id) REFERENCES villages (id, project_id)
);
CREATE INDEX ON members (village_id, seq);
CREATE INDEX ON members (household_id);

CREATE TABLE collectives (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL,
	village_id uuid NOT NULL,
	name proper_name NOT NULL,
	type text NOT NULL CHECK (type IN ('shg', 'cig', 'jlg')),
	formed_on date NOT NULL,
	bank_linked boolean NOT NULL,
	bank_linked_on date CHECK (bank_linked = (bank_linked_on IS NOT NULL)),
	member_ids uuid[] NOT NULL CHECK (cardinality(member_ids) >= 5),
	status record_status NOT NULL,
	created_by uuid NOT NULL REFERENCES users,
	updated_by uuid NOT NULL REFERENCES users,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	FOREIGN KEY (village_id, project_id) REFERENCES villages (id, project_id)
);
CREATE INDEX ON collectives (village_id, seq);

CREATE TABLE cohorts (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL,
	village_id uuid NOT NULL,
	name proper_name NOT NULL,
	member_ids uuid[] NOT NULL,
	status record_status NOT NULL,
	created_by uuid NOT NULL REFERENCES users,
	updated_by uuid NOT NULL REFERENCES users,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	FOREIGN KEY (village_id, project_id) REFERENCES villages (id, project_id)
);
CREATE INDEX ON cohorts (village_id, seq);
