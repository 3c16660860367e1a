/** SQL for answers, and for the names and codes of ids. COPY takes no parameters. */
import pg from 'pg';
import type { HistoricalField } from './form-history';

/** Wraps the SQL of users' text in whatever its format needs to keep it text. */
export type TextEscaper = (textSql: string) => string;

export type ValueExpressions = ReturnType<typeof createValueExpressions>;

export const LIST_SEPARATOR = '|';

/** The names that `buildTableQuery` gives to each level's answers. */
const ANSWERS_BY_LEVEL = {
  trip: 'answers',
  line: 'line_answers',
  individual: 'individual_answers',
};

/** Returns SQL for the answer unescaped, which is NULL where there is no answer. */
export function selectAnswer({
  key,
  level,
  type,
}: Pick<HistoricalField, 'key' | 'level' | 'type'>) {
  const answers = ANSWERS_BY_LEVEL[level];
  const keyLiteral = pg.escapeLiteral(key);
  if (type === 'decimal') return keepDecimalMark(`(${answers} -> ${keyLiteral})::numeric`);
  if (type !== 'multiChoice') return `(${answers} ->> ${keyLiteral})`;
  return `(SELECT string_agg(value, '${LIST_SEPARATOR}')
    FROM jsonb_array_elements_text(${answers} -> ${keyLiteral}))`;
}

/** Writes 4 as 4.0. A reader that infers integers from the first rows would round later ones. */
export function keepDecimalMark(numericSql: string): string {
  return `(${numericSql} + 0.0)`;
}

export function createValueExpressions(orgId: string, escapeText: TextEscaper) {
  const orgLiteral = pg.escapeLiteral(orgId);

  /** PostgreSQL builds the map once. Unlike a join, it cannot change the rows' order or plan. */
  const selectMap = (tableSql: string, keySql: string, valueSql: string) =>
    `(SELECT jsonb_object_agg(${keySql}, ${valueSql}) FROM ${tableSql} WHERE org_id = ${orgLiteral})`;

  const siteNames = selectMap('landing_sites', 'id', escapeText('name'));
  const memberNames = selectMap('members', 'id', escapeText('display_name'));
  const gearCodes = selectMap(
    `form_configs, jsonb_path_query(fields, '$[*] ? (@.key == "gear").choices[*]') AS choice`,
    `id || (choice ->> 'value')`,
    escapeText(`(choice ->> 'faoCode')`),
  );
  const details = ['scientific_name', 'aphia_id::text', 'fao_code', selectLocalName(orgLiteral)];
  const speciesDetails = selectMap('species', 'id', `ARRAY[${details.map(escapeText).join()}]`);

  return {
    siteNameSql: `(${siteNames} ->> landing_site_id::text)`,
    memberNameSql: `(${memberNames} ->> member_id::text)`,
    gearCodeSql: `(${gearCodes} ->> (config_id || (answers ->> 'gear')))`,
    /** Gives a JSON array of the scientific name, AphiaID, FAO code and local name. */
    selectSpeciesDetails: (idSql: string) => `(${speciesDetails} -> ${idSql})`,
    selectTextAnswer: (field: Parameters<typeof selectAnswer>[0]) =>
      escapeText(selectAnswer(field)),
  };
}

/** Prefers the organisation's languages in their order, with English last. */
function selectLocalName(orgLiteral: string): string {
  return `(
    SELECT local_name FROM jsonb_each_text(local_names) AS names (language, local_name)
    WHERE local_name <> ''
    ORDER BY language = 'en',
      array_position((SELECT languages FROM organisations WHERE id = ${orgLiteral}), language)
    LIMIT 1)`;
}
