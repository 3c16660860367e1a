import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';

export function readDataFile(relativePath: string): Buffer {
  return readFileSync(join(process.env.DATA_DIRECTORY!, relativePath));
}

export function readDataCsv(relativePath: string): Record<string, string>[] {
  const text = readDataFile(relativePath).toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}
