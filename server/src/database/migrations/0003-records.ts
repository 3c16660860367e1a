export const RECORDS_SQL = `
-- No foreign keys: ingest checks each reference, and what it refers to is never deleted.
CREATE TABLE records (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  config_id uuid NOT NULL,
  landing_site_id uuid NOT NULL,
  occurred_at timestamptz NOT NULL,
  captured_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  server_received_at timestamptz NOT NULL,
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  lat double precision,
  lon double precision,
  gps_accuracy_m double precision,
  local_date date NOT NULL,
  config_version integer NOT NULL,
  fully_weighed boolean NOT NULL,
  withdrawn boolean NOT NULL DEFAULT false,
  excluded boolean NOT NULL DEFAULT false,
  corrected boolean NOT NULL DEFAULT false,
  needs_review boolean NOT NULL DEFAULT false,
  gps_status text NOT NULL,
  total_weight_kg numeric(14, 4) NOT NULL,
  flags text[] NOT NULL DEFAULT '{}',
  species_ids text[] NOT NULL,
  answers jsonb NOT NULL,
  lines jsonb NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX records_by_time ON records (org_id, occurred_at, id);
CREATE INDEX records_by_member ON records (org_id, member_id, occurred_at);
CREATE INDEX records_by_change ON records (org_id, change_xid);

-- Append-only and without a unique key, so that concurrent uploads never wait on each other.
CREATE TABLE changed_days (
  org_id uuid NOT NULL,
  local_date date NOT NULL
);
CREATE INDEX changed_days_by_date ON changed_days (org_id, local_date);
`;
