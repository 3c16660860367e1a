/** Runs the checks in this directory against the public data sets in the given directory. */
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { startVitest } from 'vitest/node';

const [directoryArgument, ...fileFilters] = process.argv.slice(2);
const dataDirectory = resolve(process.env.INIT_CWD ?? '.', directoryArgument ?? '');

if (!directoryArgument || !existsSync(join(dataDirectory, 'reference', 'taxa.csv'))) {
  console.error(
    'Usage: npm run test:real-data -- DIR [FILTER], where DIR holds reference/taxa.csv.',
  );
  process.exit(1);
}

await startVitest('test', fileFilters, {
  config: false,
  watch: false,
  dir: import.meta.dirname,
  env: { DATA_DIRECTORY: dataDirectory },
  testTimeout: 600_000,
  hookTimeout: 600_000,
});
