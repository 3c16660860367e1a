/** The smallest useful form and its landings, for tests of the client. */
import type { Client } from '@catch/client/client';
import type { RecordInput, Tally } from '@catch/client/model';
import type { Aggregates } from '@catch/domain/api/summary';
import type { FieldDef, FormConfig } from '@catch/domain/forms/form';
import type { CatchRecord } from '@catch/domain/records/record';
import { formatInstant } from '@catch/domain/time';
import type { ApiSession } from './api-session';

export function defineField(field: Pick<FieldDef, 'key' | 'type' | 'level'>): FieldDef {
  return { required: false, icon: 'fish', labels: { en: field.key }, prompts: {}, ...field };
}

/** Publishes a form that asks for each line's species and weight, and for `extraFields`. */
export function publishWeightForm(admin: ApiSession, extraFields: FieldDef[] = []) {
  const fields = [
    ...extraFields,
    { ...defineField({ key: 'species', type: 'species', level: 'line' }), required: true },
    defineField({ key: 'weight', type: 'decimal', level: 'line' }),
  ];
  return admin.fetchBody<FormConfig>('POST', '/config', { fields });
}

export function buildLines(client: Client, weight: number): RecordInput['lines'] {
  const species = client.views.catalogue.getSnapshot()?.species[0]?.id ?? '';
  return [{ values: { species, weight } }];
}

/** Builds a landing of `weight` kilograms at the present time, for `publishWeightForm`'s form. */
export function buildLanding(client: Client, weight: number): RecordInput {
  const catalogue = client.views.catalogue.getSnapshot();
  const site = catalogue?.sites[0];
  if (!site) throw new Error('The client has no catalogue with a landing site.');
  return {
    id: client.records.createRecordId(),
    configId: catalogue.config.id,
    landingSiteId: site.id,
    occurredAt: formatInstant(client.device.readClock().nowMs),
    gpsStatus: 'unavailable',
    values: {},
    lines: buildLines(client, weight),
  };
}

/** Follows the cursor of `GET /records` to the end. */
export async function listServerRecords(session: ApiSession, flag?: string) {
  const records: CatchRecord[] = [];
  const query = new URLSearchParams({ limit: '250', ...(flag && { flag }) });
  for (;;) {
    const page = await session.fetchBody<{ records: CatchRecord[]; nextCursor: string | null }>(
      'GET',
      `/records?${query}`,
    );
    records.push(...page.records);
    if (page.nextCursor === null) return records;
    query.set('cursor', page.nextCursor);
  }
}

/** Returns the totals of landings that weigh `weights` kilograms. */
export function sumWeights(weights: number[]): Tally {
  return sumTallies(weights.map((totalWeightKg) => ({ recordCount: 1, totalWeightKg })));
}

/** Returns the totals of all days, as the daily job last stored them. */
export async function readTotals(admin: ApiSession): Promise<Tally> {
  return sumTallies((await admin.fetchBody<Aggregates>('GET', '/aggregates')).days);
}

function sumTallies(tallies: Tally[]): Tally {
  return {
    recordCount: tallies.reduce((sum, tally) => sum + tally.recordCount, 0),
    totalWeightKg: tallies.reduce((sum, tally) => sum + tally.totalWeightKg, 0),
  };
}
