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
  content_hash bigint NOT NULL DEFAULT 0,
  local_date date NOT NULL,
  config_version integer NOT NULL,
  revision_sequence integer NOT NULL DEFAULT 0,
  change_count integer NOT NULL DEFAULT 0,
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
  late_updated_at timestamptz,
  duplicate_of uuid,
  reports jsonb,
  correction_proof jsonb,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX records_by_time ON records (org_id, occurred_at, id);
-- With the site, a filter on both reads no row of the member's other sites.
CREATE INDEX records_by_member ON records (org_id, member_id, occurred_at, landing_site_id);
CREATE INDEX records_by_change ON records (org_id, change_xid);
CREATE INDEX records_by_revision ON records (org_id, member_id, revision_sequence);
CREATE INDEX records_by_site ON records (org_id, landing_site_id, occurred_at);
-- The hash covers the author, so org_id would add 23 bytes a record and no selectivity.
CREATE INDEX records_by_content ON records (content_hash, occurred_at);
-- Every search reads the whole pending list, so it is kept short (kB).
CREATE INDEX records_by_species ON records
  USING gin (species_ids, (ARRAY[date_part('year', local_date)::integer]))
  WITH (gin_pending_list_limit = 256);

-- Partial indexes take no space for an ordinary record, and find a rare one without a scan.
CREATE INDEX records_to_review ON records (org_id, occurred_at, id) WHERE needs_review;
CREATE INDEX records_excluded ON records (org_id, occurred_at, id) WHERE excluded;
CREATE INDEX records_withdrawn ON records (org_id, occurred_at, id) WHERE withdrawn;
CREATE INDEX records_duplicated ON records (org_id, occurred_at, id)
  WHERE 'possibleDuplicate' = ANY (flags);
CREATE INDEX records_amended ON records (org_id, occurred_at, id) WHERE 'amended' = ANY (flags);
CREATE INDEX records_clock_suspect ON records (org_id, occurred_at, id)
  WHERE 'clockSuspect' = ANY (flags);
CREATE INDEX records_unusual ON records (org_id, occurred_at, id) WHERE 'unusual' = ANY (flags);
CREATE INDEX records_reported ON records (org_id, occurred_at, id) WHERE 'reported' = ANY (flags);

CREATE TABLE record_history (
  org_id uuid NOT NULL,
  record_id uuid NOT NULL,
  entry_index integer NOT NULL,
  actor_id uuid NOT NULL,
  changed_at timestamptz NOT NULL,
  -- Not jsonb: a late upload is kept even if it holds text that jsonb refuses.
  event json NOT NULL,
  PRIMARY KEY (org_id, record_id, entry_index)
);

CREATE TABLE record_withdrawals (
  org_id uuid NOT NULL,
  member_id uuid NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (org_id, member_id, record_id)
);

CREATE TABLE record_revisions (
  org_id uuid NOT NULL,
  member_id uuid NOT NULL,
  sequence integer NOT NULL,
  token text NOT NULL,
  PRIMARY KEY (org_id, member_id, sequence)
);

CREATE TABLE held_records (
  org_id uuid NOT NULL REFERENCES organisations,
  member_id uuid NOT NULL,
  id uuid NOT NULL,
  author_name text NOT NULL,
  occurred_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  corrected_at timestamptz NOT NULL,
  size_bytes integer NOT NULL,
  upload json NOT NULL,
  reject_reason text,
  PRIMARY KEY (org_id, member_id, id)
);

CREATE TABLE held_definitions (
  org_id uuid NOT NULL REFERENCES organisations,
  member_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('configs', 'sites', 'species')),
  id text NOT NULL,
  size_bytes integer NOT NULL,
  definition jsonb NOT NULL,
  PRIMARY KEY (org_id, member_id, kind, id)
);

-- Append-only and without a unique key, so that concurrent uploads never wait on each other.
CREATE TABLE changed_days (
  org_id uuid NOT NULL,
  local_date date NOT NULL
);
CREATE INDEX changed_days_by_date ON changed_days (org_id, local_date);
`;
