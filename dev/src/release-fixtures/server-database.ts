/** A server database with rows in every table, and the facts that its upgrade test relies on. */
import { randomUUID } from 'node:crypto';
import { getBundledTaxa } from '@catch/domain/taxonomy/bundled-taxa';
import { storeTaxa } from '@catch/server/species/taxonomy-store';
import { runAggregation } from '@catch/server/summary/aggregation';
import { issueCard, registerOrganisation } from '../testing/api-session';
import { runPostgresTool } from '../testing/backup-tools';
import { createRecordFixture, type RecordFixture } from '../testing/record-fixture';
import type { TestServer } from '../testing/test-server';

export const FIXTURE_TIME = '2027-03-10T06:00:00Z';
export const FIXTURE_ADMIN_EMAIL = 'admin@example.org';
export const FIXTURE_WEIGHTS = { aggregated: 10, notYetAggregated: 20, held: 40 };

const DUMP_OPTIONS = ['--column-inserts', '--no-owner', '--no-privileges'];
/** Blank lines, comments, psql commands and session settings, which differ between versions. */
const UNPORTABLE_LINE = /^($|--|\\|SET |SELECT pg_catalog\.set_config)/;

export async function dumpServerDatabase(server: TestServer): Promise<string[]> {
  const admin = await registerOrganisation(server.url, { email: FIXTURE_ADMIN_EMAIL });
  await issueCard(admin, 'Baraka');
  await admin.fetchBody('POST', '/read-keys', { name: 'Warehouse' });
  await admin.fetchBody('POST', '/report-shares', { name: 'Ministry', filters: {} });
  await storeTaxa(server.database.queries, getBundledTaxa().slice(0, 1));

  const fixture = await createRecordFixture(admin, server.clock);
  await storeRecordsWithHistory(fixture);
  await runAggregation(server.services);
  await fixture.storeRecord({ lines: fixture.buildLines(FIXTURE_WEIGHTS.notYetAggregated) });
  await holdRecord(fixture);

  const dump = await runPostgresTool('pg_dump', server.databaseUrl, DUMP_OPTIONS);
  return dump.split('\n').filter((line) => !UNPORTABLE_LINE.test(line));
}

async function storeRecordsWithHistory(fixture: RecordFixture): Promise<void> {
  const corrected = await fixture.storeRecord();
  const withdrawn = await fixture.storeRecord();
  const reports = [fixture.buildReport(corrected.id)];
  await fixture.sendBatch({ reports, withdrawals: [withdrawn.id] });
  const lines = fixture
    .buildLines(FIXTURE_WEIGHTS.aggregated)
    .map((line) => ({ ...line, individuals: [{ length: 25 }] }));
  await fixture.correctRecord(corrected.id, { lines });
}

async function holdRecord({ monitor, site, buildUpload, buildLines }: RecordFixture) {
  const lostSite = { ...site, id: randomUUID(), name: 'Lost beach' };
  await monitor.fetchBody('POST', '/held-records', {
    authorProof: monitor.authorProof,
    records: [buildUpload({ landingSiteId: lostSite.id, lines: buildLines(FIXTURE_WEIGHTS.held) })],
    configs: [],
    sites: [lostSite],
    species: [],
  });
}
