/** SQL for every value that holds users' text. COPY takes no parameters, hence the literals. */
import pg from 'pg';
import type { HistoricalField } from './form-history';

/** Wraps the SQL of users' text in whatever its format needs to keep it text. */
export type TextEscaper = (textSql: string) => string;

export type TextExpressions = ReturnType<typeof createTextExpressions>;

export const LIST_SEPARATOR = '|';

/** The names that `buildTableQuery` gives to each level's answers. */
const ANSWERS_BY_LEVEL = {
  trip: 'answers',
  line: 'line_answers',
  individual: 'individual_answers',
};

/** Returns SQL for the answer as unescaped text, which is NULL where there is no answer. */
export function selectAnswer({
  key,
  level,
  type,
}: Pick<HistoricalField, 'key' | 'level' | 'type'>) {
  const answers = ANSWERS_BY_LEVEL[level];
  const keyLiteral = pg.escapeLiteral(key);
  if (type !== 'multiChoice') return `(${answers} ->> ${keyLiteral})`;
  return `(SELECT string_agg(value, '${LIST_SEPARATOR}')
    FROM jsonb_array_elements_text(${answers} -> ${keyLiteral}))`;
}

export function createTextExpressions(orgId: string, escapeText: TextEscaper) {
  const orgLiteral = pg.escapeLiteral(orgId);

  /** PostgreSQL builds the map once. Unlike a join, it cannot change the rows' order or plan. */
  function createLookup(tableSql: string, keySql: string, valueSql: string) {
    const mapSql = `SELECT jsonb_object_agg(${keySql}, ${escapeText(valueSql)})
      FROM ${tableSql} WHERE org_id = ${orgLiteral}`;
    return (soughtKeySql: string) => `((${mapSql}) ->> (${soughtKeySql})::text)`;
  }

  const localNameSql = `(
    SELECT local_name FROM jsonb_each_text(local_names) AS names (language, local_name)
    WHERE local_name <> ''
    ORDER BY language = 'en',
      array_position((SELECT languages FROM organisations WHERE id = ${orgLiteral}), language)
    LIMIT 1)`;

  return {
    selectTextAnswer: (field: Parameters<typeof selectAnswer>[0]) =>
      escapeText(selectAnswer(field)),
    selectSiteName: createLookup('landing_sites', 'id', 'name'),
    selectMemberName: createLookup('members', 'id', 'display_name'),
    selectScientificName: createLookup('species', 'id', 'scientific_name'),
    selectLocalName: createLookup('species', 'id', localNameSql),
    selectAphiaId: createLookup('species', 'id', 'aphia_id::text'),
    selectSpeciesCode: createLookup('species', 'id', 'fao_code'),
    /** Takes the id of a form version followed by one of its gears. */
    selectGearCode: createLookup(
      `form_configs, jsonb_path_query(fields, '$[*] ? (@.key == "gear").choices[*]') AS choice`,
      `id || (choice ->> 'value')`,
      `(choice ->> 'faoCode')`,
    ),
  };
}
