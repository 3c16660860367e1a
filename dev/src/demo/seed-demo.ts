/** Builds the demo organisation through the public API. */
import { randomUUID } from 'node:crypto';
import type { LandingSite } from '@catch/domain/api/sites';
import type { Species } from '@catch/domain/api/species';
import type { BatchRequest } from '@catch/domain/api/sync';
import { splitIntoChunks } from '@catch/domain/arrays';
import type { FormConfig } from '@catch/domain/forms/form';
import type { RecordUpload } from '@catch/domain/records/record';
import { addDays, DAY_MS, getLocalDate, MINUTE_MS, parseLocalTime } from '@catch/domain/time';
import { createRandom } from '../random';
import { enrolMonitor, registerOrganisation, type MemberSession } from '../testing/api-session';
import { storeBatch } from '../testing/uploads';
import { generateLanding, type LandingContext } from './generate-landing';

const DEMO_ORGANISATION_NAME = 'Demo Fisheries';
export const DEMO_ADMIN = { email: 'admin@demo.example', password: 'demo password' };
const DEMO_ADMIN_NAME = 'Zawadi Kombo';
const DEMO_MONITOR_NAMES = ['Amina', 'Baraka', 'Mwanaisha', 'Juma'] as const;

const DEFAULT_DAY_COUNT = 95;
const MAX_DAILY_LANDINGS = 6;
const BATCH_SIZE = 50;

/** Returns the admin's session. Totals appear at the next run of the daily job. */
export async function seedDemo(
  serverUrl: string,
  credentials = DEMO_ADMIN,
  dayCount = DEFAULT_DAY_COUNT,
): Promise<MemberSession> {
  const admin = await registerOrganisation(serverUrl, {
    name: DEMO_ORGANISATION_NAME,
    ...credentials,
  });
  await admin.fetchBody('PATCH', `/members/${admin.member.id}`, { displayName: DEMO_ADMIN_NAME });
  await admin.fetchBody('PATCH', '/organisation', { sharesResults: true });
  const config = await admin.fetchBody<FormConfig>('GET', '/config');
  const sites = await admin.fetchBody<LandingSite[]>('GET', '/sites');
  const species = await admin.fetchBody<Species[]>('GET', '/species');

  for (const [index, site] of sites.slice(0, DEMO_MONITOR_NAMES.length).entries()) {
    const monitor = await enrolMonitor(admin, DEMO_MONITOR_NAMES[index]);
    const context = { random: createRandom(index), config, site, species };
    const history = generateHistory(context, dayCount, admin.organisation.utcOffsetMinutes);
    for (const records of splitIntoChunks(history, BATCH_SIZE))
      await storeBatch(monitor, { records });
    if (index === 0) await storeBatch(monitor, generateReviewCases(context));
  }
  return admin;
}

function generateHistory(
  context: LandingContext,
  dayCount: number,
  utcOffsetMinutes: number,
): RecordUpload[] {
  const today = getLocalDate(Date.now(), utcOffsetMinutes);
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(today, index - dayCount));
  return dates.flatMap((date) => {
    const dawnMs = parseLocalTime(date, '06:00', utcOffsetMinutes);
    const landingCount = context.random.pickInteger(0, MAX_DAILY_LANDINGS);
    return Array.from({ length: landingCount }, () =>
      generateLanding(context, dawnMs + context.random.pickInteger(0, 480) * MINUTE_MS),
    );
  });
}

/** A duplicate, an unusual weight and a reported mistake. */
function generateReviewCases(context: LandingContext): BatchRequest {
  const original = generateLanding(context, Date.now() - DAY_MS);
  const reported = generateLanding(context, Date.now() - 2 * DAY_MS);
  const octopusLines = context.species
    .filter(({ icon }) => icon === 'octopus')
    .map(({ id }) => ({ values: { species: id, count: 1, weight: 45 } }));
  const unusual = {
    ...generateLanding(context, Date.now() - 3 * DAY_MS),
    lines: octopusLines.slice(0, 1),
    unusual: true,
  };
  return {
    records: [original, { ...original, id: randomUUID() }, reported, unusual],
    reports: [
      {
        id: randomUUID(),
        recordId: reported.id,
        message: 'There were 4 fishers.',
        reportedAt: original.capturedAt,
      },
    ],
  };
}
