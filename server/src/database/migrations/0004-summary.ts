const ROLLUP_KEY = 'org_id, period, period_start, scope, landing_site_id, gear';

const ROLLUP_COLUMNS = `
  org_id uuid NOT NULL,
  landing_site_id uuid NOT NULL,
  period_start date NOT NULL,
  scope smallint NOT NULL,
  period text COLLATE "C" NOT NULL,
  gear text COLLATE "C" NOT NULL,
  trip_count integer NOT NULL`;

const CATCH_COLUMNS = `
  priced_trip_count integer NOT NULL,
  weight_kg numeric NOT NULL,
  weighed_kg numeric NOT NULL,
  crewed_kg numeric NOT NULL,
  timed_kg numeric NOT NULL,
  priced_kg numeric NOT NULL,
  value numeric NOT NULL`;

export const SUMMARY_SQL = `
CREATE TABLE aggregation_runs (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  as_of date NOT NULL,
  bounds jsonb,
  bounds_expire_on date
);

CREATE TABLE trip_totals (
  ${ROLLUP_COLUMNS},
  empty_trip_count integer NOT NULL,
  unweighed_trip_count integer NOT NULL,
  weighed_trip_count integer NOT NULL,
  crewed_trip_count integer NOT NULL,
  timed_trip_count integer NOT NULL,
  ${CATCH_COLUMNS},
  fisher_trips numeric NOT NULL,
  fisher_hours numeric NOT NULL,
  PRIMARY KEY (${ROLLUP_KEY})
);

CREATE TABLE species_totals (
  ${ROLLUP_COLUMNS},
  ${CATCH_COLUMNS},
  species_id text COLLATE "C" NOT NULL,
  PRIMARY KEY (${ROLLUP_KEY}, species_id)
);

CREATE TABLE length_totals (
  ${ROLLUP_COLUMNS},
  individual_count integer NOT NULL,
  length_cm integer NOT NULL,
  species_id text COLLATE "C" NOT NULL,
  PRIMARY KEY (${ROLLUP_KEY}, species_id, length_cm)
);

CREATE TABLE report_shares (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL,
  name text NOT NULL,
  token_hash bytea NOT NULL,
  filters jsonb NOT NULL,
  report jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
`;
