CREATE TABLE accounts (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	email text NOT NULL UNIQUE,
	password_hash text
);

CREATE TABLE users (
	id uuid PRIMARY KEY,
	project_id uuid NOT NULL REFERENCES projects,
	account_id uuid NOT NULL REFERENCES accounts,
	name text NOT NULL,
	role text NOT NULL CHECK (role IN ('field', 'supervisor', 'admin')),
	village_ids uuid[] NOT NULL,
	status record_status NOT NULL,
	signed_in_at timestamptz,
	updated_at timestamptz NOT NULL,
	seq bigint NOT NULL,
	UNIQUE (account_id, project_id)
);
CREATE INDEX ON users (project_id, seq);

CREATE TABLE tokens (
	hash bytea PRIMARY KEY,
	user_id uuid NOT NULL REFERENCES users,
	last_used_at timestamptz NOT NULL
);
CREATE INDEX ON tokens (user_id);

-- Keyed by the address as typed, so that the limit reveals nothing about who has an account.
CREATE TABLE wrong_attempts (
	email text NOT NULL,
	at timestamptz NOT NULL
);
CREATE INDEX ON wrong_attempts (email);
