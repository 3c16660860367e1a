export const ACCOUNTS_SQL = `
CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  email text UNIQUE,
  password_hash text,
  password_changed_at timestamptz,
  display_name text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_account ON sessions (account_id);

CREATE TABLE organisations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  country_preset text NOT NULL,
  time_zone text NOT NULL,
  utc_offset_minutes integer NOT NULL,
  currency text NOT NULL,
  languages text[] NOT NULL,
  shares_results boolean NOT NULL DEFAULT false,
  active_config_id uuid NOT NULL,
  -- Revisions are random rather than counters, so a restored backup never reuses one.
  sites_revision text NOT NULL DEFAULT '0',
  species_revision text NOT NULL DEFAULT '0',
  bounds_revision text NOT NULL DEFAULT '0',
  results_revision text NOT NULL DEFAULT '0',
  created_at timestamptz NOT NULL
);

CREATE TABLE members (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL,
  account_id uuid UNIQUE REFERENCES accounts,
  email text,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('monitor', 'admin')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'deactivated')),
  access_changed_at timestamptz,
  language text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (org_id, email)
);

-- Unredeemed codes. A reset names an account; a card or an invitation names a member.
CREATE TABLE codes (
  code_hash bytea PRIMARY KEY,
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  org_id uuid,
  member_id uuid,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (org_id, member_id) REFERENCES members MATCH FULL,
  CHECK ((account_id IS NULL) <> (member_id IS NULL))
);
CREATE INDEX codes_by_account ON codes (account_id);
CREATE INDEX codes_by_member ON codes (org_id, member_id);
`;
