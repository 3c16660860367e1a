/** The entry point of `npm run aggregate`: runs the daily job now, and exits. */
import { openDatabase, runCommand } from './command';
import { readSetting } from './settings';
import { runAggregation } from './summary/aggregation';

await runCommand(async () => {
  const database = await openDatabase(readSetting(process.env, 'DATABASE_URL'));
  await runAggregation({ database, clock: Date });
  await database.close();
  console.log("Every organisation's totals are up to date as of its local yesterday.");
});
