/** A phone's store with a sent record of 10 kg, pending ones of 1, 2 and 3 kg, and a draft. */
import { addLine } from '@catch/client/entry/answering';
import { startEntry } from '@catch/client/entry/open-entry';
import type { SqlExecutor } from '@catch/client/services';
import { issueCard, registerOrganisation } from '../testing/api-session';
import { openTestClient } from '../testing/test-client';
import { TEST_SETTINGS, type TestServer } from '../testing/test-server';
import { buildLanding, publishWeightForm } from '../testing/weight-form';

export async function dumpPhoneStore(server: TestServer): Promise<string[]> {
  const admin = await registerOrganisation(server.url);
  await publishWeightForm(admin);
  const { publicUrl } = TEST_SETTINGS;
  const { client, link, sql } = await openTestClient(
    { url: publicUrl, clock: server.clock },
    { fetch: (url, request) => fetch(url.replace(publicUrl, server.url), request) },
  );
  await client.accounts.redeemCode({ code: await issueCard(admin, 'Amina') });
  await client.device.setLanguage('sw');
  await client.records.saveRecord(buildLanding(client, 10));
  await client.sync.syncNow();

  link.setOnline(false);
  for (const weight of [1, 2, 3]) await client.records.saveRecord(buildLanding(client, weight));
  const catalogue = client.views.catalogue.getSnapshot()!;
  const { form, session } = startEntry(client, catalogue);
  session.updateDraft((draft) => addLine(form, draft, catalogue.species[0]!.id));
  await client.close();
  return dumpSqlite(sql);
}

async function dumpSqlite(executor: SqlExecutor): Promise<string[]> {
  const queryTexts = async (sql: string) =>
    (await executor.queryRows({ sql })).map((row) => String(Object.values(row)[0]));

  const definitions = await queryTexts('SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL');
  const statements = definitions.map((definition) => definition.replace(/\s+/g, ' '));
  for (const table of await queryTexts("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    const columns = await queryTexts(`SELECT name FROM pragma_table_info('${table}')`);
    const literals = columns.map((column) => `quote(${column})`).join(" || ', ' || ");
    const rows = await queryTexts(`SELECT ${literals} FROM ${table}`);
    statements.push(...rows.map((row) => `INSERT INTO ${table} VALUES (${row})`));
  }
  const [storeVersion] = await queryTexts('PRAGMA user_version');
  return [...statements, `PRAGMA user_version = ${storeVersion}`].map((text) => `${text};`);
}
