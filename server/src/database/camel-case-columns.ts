import { CamelCasePlugin, type PluginTransformResultArgs, type UnknownRow } from 'kysely';

export function toCamelCase(columnName: string): string {
  return columnName.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

/** Renames a result's columns only. Keys inside jsonb are users' field keys, and stay as they are. */
export class CamelCaseColumnsPlugin extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs) {
    const columns = Object.keys(result.rows[0] ?? {}).map((name) => ({
      name,
      key: toCamelCase(name),
    }));
    // V8 turns an object that gains many keys one by one into a slow dictionary, but not a copy.
    const emptyRow: UnknownRow = Object.fromEntries(columns.map(({ key }) => [key, null]));
    const rows = result.rows.map((row) => {
      const renamedRow = { ...emptyRow };
      for (const { name, key } of columns) renamedRow[key] = row[name];
      return renamedRow;
    });
    return { ...result, rows };
  }
}
