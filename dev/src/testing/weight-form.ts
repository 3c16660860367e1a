/** The smallest useful form and its landings, for tests of the client. */
import type { Client } from '@catch/client/client';
import type { RecordInput } from '@catch/client/model';
import type { FieldDef, FormConfig } from '@catch/domain/forms/form';
import { formatInstant } from '@catch/domain/time';
import type { ApiSession } from './api-session';
import { createField } from './entry-forms';

/** Publishes a form that asks for each line's species and weight, and for `extraFields`. */
export function publishWeightForm(admin: ApiSession, extraFields: FieldDef[] = []) {
  const fields = [
    ...extraFields,
    createField('species'),
    createField('weight', { required: false }),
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
