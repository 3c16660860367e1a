/** An organisation with one resource of each kind, for tests that try every route. */
import type { CreatedReadKey } from '@catch/domain/api/exports';
import type { LandingSite } from '@catch/domain/api/sites';
import type { Species } from '@catch/domain/api/species';
import type { FormConfig } from '@catch/domain/forms/form';
import { DAY_MS } from '@catch/domain/time';
import { runAggregation } from '@catch/server/summary/aggregation';
import { generateLanding } from '../demo/generate-landing';
import { createRandom } from '../random';
import { enrolMonitor, registerOrganisation, type MemberSession } from './api-session';
import type { TestServer } from './test-server';
import { storeBatch } from './uploads';

/** Every name in the organisation is `name`. */
export async function populateOrganisation(server: TestServer, name: string) {
  const admin = await registerOrganisation(server.url, { name });
  const monitor = await enrolMonitor(admin, name);
  const site = await admin.fetchBody<LandingSite>('POST', '/sites', { name });
  const species = await admin.fetchBody<Species>('POST', '/species', { localNames: { en: name } });
  const share = await admin.fetchBody<{ id: string }>('POST', '/report-shares', {
    name,
    filters: {},
  });
  const sessions = await admin.fetchBody<{ id: string }[]>(
    'GET',
    `/members/${monitor.member.id}/sessions`,
  );
  const readKey = await admin.fetchBody<CreatedReadKey>('POST', '/read-keys', { name });
  const record = await uploadLanding(monitor, site, server.clock.now() - 2 * DAY_MS);
  await runAggregation(server.services);

  const rows = [monitor.member, site, species, share, readKey, record, ...sessions];
  const knownIds = [record.configId, ...rows.map(({ id }) => id)];
  return { admin, monitor, readKey: readKey.key, knownIds };
}

export async function uploadLanding(author: MemberSession, site: LandingSite, occurredMs: number) {
  const config = await author.fetchBody<FormConfig>('GET', '/config');
  const species = await author.fetchBody<Species[]>('GET', '/species');
  const record = generateLanding({ random: createRandom(2), config, site, species }, occurredMs);
  await storeBatch(author, { records: [record] });
  return record;
}
