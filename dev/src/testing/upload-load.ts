/** Several real clients that save and upload landings through a deployment's proxy. */
import { setTimeout } from 'node:timers/promises';
import { DAY_MS, formatInstant } from '@catch/domain/time';
import { onTestFinished, vi } from 'vitest';
import type { ApiSession } from './api-session';
import { enrolOnPhone, getSyncStatus, listRecords } from './client-fixture';
import { WAIT_OPTIONS, type Deployment } from './deployment';
import { openTestClient, type TestClient } from './test-client';
import { buildLanding } from './weight-form';

export const PHONE_COUNT = 4;
const SAVE_INTERVAL_MS = 10;

/** The daily job covers a landing of this age at any time of day. */
const LANDING_AGE_MS = 2 * DAY_MS;

/** The landings weigh 1, 2, 3, … kilograms, so a weight identifies a landing. */
export async function startUploadLoad({ proxy }: Deployment, admin: ApiSession) {
  const phones: TestClient[] = [];
  for (let index = 0; index < PHONE_COUNT; index += 1) {
    const server = { url: admin.serverUrl, clock: Date };
    const phone = await openTestClient(server, { fetch: proxy.forwardRequest });
    onTestFinished(() => phone.close());
    await enrolOnPhone(admin, phone);
    phones.push(phone);
  }

  const savedWeights: number[] = [];
  let isSaving = true;

  async function saveUntilStopped({ client }: TestClient): Promise<void> {
    while (isSaving) {
      const weight = savedWeights.length + 1;
      savedWeights.push(weight);
      const occurredAt = formatInstant(Date.now() - LANDING_AGE_MS);
      await client.records.saveRecord({ ...buildLanding(client, weight), occurredAt });
      await client.sync.syncNow();
      // With no server running, a sync does no I/O and would starve the event loop.
      await setTimeout(SAVE_INTERVAL_MS);
    }
  }
  const saveLoops = Promise.all(phones.map(saveUntilStopped));

  async function stopSaving(): Promise<void> {
    isSaving = false;
    await saveLoops;
  }
  onTestFinished(stopSaving);

  function listAcknowledgedIds(): string[] {
    const sentRecords = phones.flatMap(listRecords).filter(({ status }) => status === 'sent');
    return sentRecords.map(({ id }) => id);
  }

  async function waitForAcknowledgements(recordCount: number): Promise<void> {
    const targetCount = listAcknowledgedIds().length + recordCount;
    await vi.waitUntil(() => listAcknowledgedIds().length >= targetCount, WAIT_OPTIONS);
  }

  /** Stops saving, and lets only the phones' own backoff timers send what is pending. */
  async function drainOutboxes(): Promise<void> {
    await stopSaving();
    await vi.waitUntil(() => {
      const pendingPhones = phones.filter((phone) => getSyncStatus(phone).pendingCount > 0);
      const idlePhones = pendingPhones.filter((phone) => !getSyncStatus(phone).isSyncing);
      for (const { clock } of idlePhones) clock.advanceTimers(clock.listTimerDelays()[0] ?? 0);
      return pendingPhones.length === 0;
    }, WAIT_OPTIONS);
  }

  return { savedWeights, stopSaving, listAcknowledgedIds, waitForAcknowledgements, drainOutboxes };
}
