export const SUMMARY_SQL = `
CREATE TABLE aggregation_runs (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  as_of date NOT NULL
);
`;
