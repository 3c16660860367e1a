/** Runs between `pg_restore` and the first start: `npm run finish-restore -- LOG_FILE...`. */
import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { AccessChange } from './auth/access-changes';
import { openDatabase, runCommand } from './command';
import { readAccessLog } from './restore/read-access-log';
import { restoreAccess } from './restore/restore-access';
import { readSetting } from './settings';

async function readLogFiles(paths: string[]): Promise<AccessChange[]> {
  const changesByFile: AccessChange[][] = [];
  for (const path of paths) {
    const file = await open(resolve(process.env.INIT_CWD ?? '.', path));
    const { changes, firstEntryAt, lastEntryAt } = await readAccessLog(path, file.readLines());
    console.log(`${path} covers ${firstEntryAt} to ${lastEntryAt}.`);
    changesByFile.push(changes);
  }
  return changesByFile.flat();
}

async function finishRestore(): Promise<void> {
  const { values, positionals: paths } = parseArgs({
    options: { 'without-logs': { type: 'boolean' } },
    allowPositionals: true,
  });
  if (paths.length === 0 && !values['without-logs']) {
    throw new Error(
      'Usage: npm run finish-restore -- LOG_FILE..., or --without-logs if they are lost.',
    );
  }
  const databaseUrl = readSetting(process.env, 'DATABASE_URL');
  const changes = await readLogFiles(paths);

  const database = await openDatabase(databaseUrl);
  const outcome = await restoreAccess(database.queries, changes).finally(() => database.close());

  console.log('Revoked every read-only key, report link and unused code.');
  console.log(`Access changes applied: ${outcome.appliedCount} of ${changes.length} logged.`);
  if (paths.length === 0) {
    console.warn(
      'Admins must repeat each deactivation, demotion, blocked phone and password reset since the backup.',
    );
  }
  for (const name of outcome.organisationNamesWithoutAdmin) {
    console.warn(`The organisation ${JSON.stringify(name)} has no active admin.`);
  }
}

await runCommand(finishRestore);
