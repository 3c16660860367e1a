import { randomUUID } from 'node:crypto';
import { seedDemo } from '@catch/dev/demo/seed-demo';
import {
  createEmailAddress,
  TEST_PASSWORD,
  type MemberSession,
} from '@catch/dev/testing/api-session';
import { uploadLanding } from '@catch/dev/testing/populate-organisation';
import type { TestServer } from '@catch/dev/testing/test-server';
import type { CreatedReportShare } from '@catch/domain/api/reports';
import type { LandingSite } from '@catch/domain/api/sites';
import { DAY_MS } from '@catch/domain/time';
import { runAggregation } from '@catch/server/summary/aggregation';

/** Enough for the ten landings that results and shared reports need. */
const DAY_COUNT = 7;

/** Seeds the demo organisation, with a held record and with results for its admin. */
export async function seedWalkOrganisation(server: TestServer): Promise<MemberSession> {
  const credentials = { email: createEmailAddress(), password: TEST_PASSWORD };
  const admin = await seedDemo(server.url, credentials, DAY_COUNT);
  const [site] = await admin.fetchBody<[LandingSite]>('GET', '/sites');
  // A member sees results only for the sites where they record.
  const record = await uploadLanding(admin, site, server.clock.now() - 5 * DAY_MS);
  const missingSite = { ...site, id: randomUUID(), name: 'Kibuyuni' };
  await admin.fetchBody('POST', '/held-records', {
    authorProof: admin.authorProof,
    records: [{ ...record, id: randomUUID(), landingSiteId: missingSite.id }],
    configs: [],
    sites: [missingSite],
    species: [],
  });
  await runAggregation(server.services);
  return admin;
}

/** Returns the address, below /app/, of a new link to the whole report. */
export async function shareReport(admin: MemberSession): Promise<string> {
  const share = { name: 'County fisheries office', filters: {} };
  const { url } = await admin.fetchBody<CreatedReportShare>('POST', '/report-shares', share);
  return url.split('/app/')[1]!;
}
