-- Keyed by the address as typed. One with no account gets a row too, and no mail, so that
-- neither the limit on requests nor the time that they take reveals who has an account.
CREATE TABLE password_codes (
	email text NOT NULL,
	hash bytea NOT NULL,
	purpose text NOT NULL CHECK (purpose IN ('invitation', 'reset')),
	issued_at timestamptz NOT NULL,
	expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_codes (email);
CREATE INDEX ON password_codes (expires_at);
