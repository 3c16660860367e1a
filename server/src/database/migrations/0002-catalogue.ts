export const CATALOGUE_SQL = `
CREATE TABLE form_configs (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL,
  version integer NOT NULL,
  published_at timestamptz NOT NULL,
  fields jsonb NOT NULL,
  -- A form recovered from a phone after a restore may share its version number with another.
  recovered boolean NOT NULL DEFAULT false,
  PRIMARY KEY (org_id, id)
);
CREATE UNIQUE INDEX form_configs_by_version ON form_configs (org_id, version) WHERE NOT recovered;

CREATE TABLE landing_sites (
  org_id uuid NOT NULL REFERENCES organisations,
  id uuid NOT NULL,
  name text NOT NULL,
  lat double precision,
  lon double precision,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE species (
  org_id uuid NOT NULL REFERENCES organisations,
  id text NOT NULL,
  aphia_id integer,
  scientific_name text,
  synonyms text[] NOT NULL DEFAULT '{}',
  fao_code text,
  local_names jsonb NOT NULL,
  icon text NOT NULL,
  sort_index integer NOT NULL,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (org_id, id)
);

-- The operator's WoRMS table. Its one row is read whole, since each server searches it in memory.
CREATE TABLE taxonomy (
  singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
  revision uuid NOT NULL,
  taxa json NOT NULL
);
`;
