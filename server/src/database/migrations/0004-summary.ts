const GROUP_COLUMNS = `
  landing_site_id uuid NOT NULL,
  trip_count integer NOT NULL,
  gear text COLLATE "C" NOT NULL`;

const CATCH_COLUMNS = `
  priced_trip_count integer NOT NULL,
  weight_kg numeric NOT NULL,
  weighed_kg numeric NOT NULL,
  crewed_kg numeric NOT NULL,
  timed_kg numeric NOT NULL,
  priced_kg numeric NOT NULL,
  value numeric NOT NULL`;

const TRIP_COLUMNS = `${GROUP_COLUMNS},
  empty_trip_count integer NOT NULL,
  unweighed_trip_count integer NOT NULL,
  weighed_trip_count integer NOT NULL,
  crewed_trip_count integer NOT NULL,
  timed_trip_count integer NOT NULL,
  ${CATCH_COLUMNS},
  fisher_trips numeric NOT NULL,
  fisher_hours numeric NOT NULL`;

const SPECIES_COLUMNS = `${GROUP_COLUMNS},
  ${CATCH_COLUMNS},
  species_id text COLLATE "C" NOT NULL`;

const LENGTH_COLUMNS = `${GROUP_COLUMNS},
  individual_count integer NOT NULL,
  length_cm integer NOT NULL,
  species_id text COLLATE "C" NOT NULL`;

/**
 * A day has more totals than landings. As one array, which PostgreSQL compresses, they take a
 * fraction of the space of indexed rows. Months are rows, because each job updates some of them.
 */
function defineRollup(name: string, columns: string, dimensions: string[]): string {
  const monthKey = ['org_id', 'period_start', 'scope', 'landing_site_id', 'gear', ...dimensions];
  return `
CREATE TYPE ${name}_total AS (${columns.replaceAll(' NOT NULL', '')});

CREATE TABLE daily_${name}_totals (
  org_id uuid NOT NULL,
  period_start date NOT NULL,
  scope smallint NOT NULL,
  totals ${name}_total[] NOT NULL,
  PRIMARY KEY (org_id, period_start, scope)
);

CREATE TABLE monthly_${name}_totals (
  org_id uuid NOT NULL,
  period_start date NOT NULL,
  scope smallint NOT NULL,
  ${columns},
  PRIMARY KEY (${monthKey.join()})
);`;
}

export const SUMMARY_SQL = `
CREATE TABLE aggregation_runs (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  as_of date NOT NULL,
  bounds jsonb,
  bounds_expire_on date
);

${defineRollup('trip', TRIP_COLUMNS, [])}
${defineRollup('species', SPECIES_COLUMNS, ['species_id'])}
${defineRollup('length', LENGTH_COLUMNS, ['species_id', 'length_cm'])}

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
