import { parseCell } from './cell-values';
import { defineTable, type Column } from './columns';
import type { ExportSource } from './export-source';
import { readRowBatches, type TextRow } from './table-query';

/** Writes an RFC 7946 FeatureCollection with one feature a line. */
export async function* generateGeoJson(source: ExportSource) {
  const table = await defineTable(source, 'trip');
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const rows of readRowBatches(source, table)) {
    const features = rows.map((row) => JSON.stringify(buildFeature(row, table.columns)));
    yield separator + features.join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}

/** A landing without a GPS fix has a null geometry, never its site's position. */
function buildFeature(row: TextRow, columns: Column[]) {
  const properties = Object.fromEntries(
    columns.map(({ name, type }, index) => [name, parseCell(row[index] ?? null, type)]),
  );
  const { record_id: id, lat, lon } = properties;
  const geometry = lat === null || lon === null ? null : { type: 'Point', coordinates: [lon, lat] };
  return { type: 'Feature', id, geometry, properties };
}
