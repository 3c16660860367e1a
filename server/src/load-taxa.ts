/** Replaces the operator's WoRMS table: `npm run load-taxa -- FILE`. Running servers notice it. */
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { isAccepted } from '@catch/domain/taxonomy/taxonomy';
import { openDatabase, runCommand } from './command';
import { readSetting } from './settings';
import { readTaxa } from './species/read-taxa';
import { storeTaxa } from './species/taxonomy-store';

const MAX_LISTED_ROWS = 20;

async function loadTaxaFile(): Promise<void> {
  const [path] = process.argv.slice(2);
  if (!path)
    throw new Error('Usage: npm run load-taxa -- FILE, where FILE is a CSV of WoRMS records.');
  const databaseUrl = readSetting(process.env, 'DATABASE_URL');
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', path));
  const { taxa, skippedRowNumbers } = await readTaxa(bytes);

  const database = await openDatabase(databaseUrl);
  await storeTaxa(database.queries, taxa).finally(() => database.close());

  const acceptedCount = taxa.filter(isAccepted).length;
  console.log(`Loaded ${acceptedCount} accepted taxa and ${taxa.length - acceptedCount} synonyms.`);
  if (skippedRowNumbers.length > 0) {
    console.warn(
      `Rows skipped for lack of an AphiaID, a name or an accepted taxon: ${skippedRowNumbers.length}, ` +
        `starting with ${skippedRowNumbers.slice(0, MAX_LISTED_ROWS).join(', ')}.`,
    );
  }
}

await runCommand(loadTaxaFile);
