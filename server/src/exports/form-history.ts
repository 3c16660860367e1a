/** The fields and choices that any version of an organisation's form has had. */
import type { FieldLevel, FieldType } from '@catch/domain/forms/form';
import type { Translations } from '@catch/domain/languages';
import type { ExportSource } from './export-source';

export interface HistoricalField {
  key: string;
  level: FieldLevel;
  type: FieldType;
  unit: string | null;
  /** Of the newest version that has the field. */
  labels: Translations;
  versions: number[];
}

export interface HistoricalChoice {
  key: string;
  value: string;
  faoCode: string | null;
  labels: Translations;
  versions: number[];
}

const FIELDS_SQL = `
  form_configs, jsonb_array_elements(fields) WITH ORDINALITY AS fields (field, field_index)`;

/**
 * Lists fields in order of first appearance, so that reordering a form moves no column.
 * A form recovered after a restore can give a key a second type, which makes it text.
 */
export async function listHistoricalFields({ connection, orgId }: ExportSource) {
  const { rows } = await connection.query<HistoricalField>(
    `SELECT field ->> 'key' AS key, field ->> 'level' AS level,
      CASE count(DISTINCT field ->> 'type') WHEN 1 THEN min(field ->> 'type') ELSE 'text' END AS type,
      string_agg(DISTINCT field ->> 'unit', ', ') AS unit,
      (array_agg(field -> 'labels' ORDER BY version DESC))[1] AS labels,
      array_agg(DISTINCT version ORDER BY version) AS versions
    FROM ${FIELDS_SQL}
    WHERE org_id = $1
    GROUP BY 1, 2
    ORDER BY min(ARRAY[version, field_index]), 1`,
    [orgId],
  );
  return rows;
}

/** A choice whose FAO code changed is listed once for each code. */
export async function listHistoricalChoices({ connection, orgId }: ExportSource) {
  const { rows } = await connection.query<HistoricalChoice>(
    `SELECT field ->> 'key' AS key, choice ->> 'value' AS value, choice ->> 'faoCode' AS "faoCode",
      (array_agg(choice -> 'labels' ORDER BY version DESC))[1] AS labels,
      array_agg(DISTINCT version ORDER BY version) AS versions
    FROM ${FIELDS_SQL}, jsonb_array_elements(field -> 'choices') AS choice
    WHERE org_id = $1
    GROUP BY 1, 2, 3
    ORDER BY 1, 2, 5`,
    [orgId],
  );
  return rows;
}

/** Returns the English label, else one in any language. */
export function getExportLabel({ labels }: { labels: Translations }): string {
  return labels.en || (Object.values(labels).find(Boolean) ?? '');
}
