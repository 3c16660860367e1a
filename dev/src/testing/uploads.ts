import { randomUUID } from 'node:crypto';
import type { BatchReply, BatchRequest, Receipt } from '@catch/domain/api/sync';
import type { FormConfig } from '@catch/domain/forms/form';
import type { ApiSession } from './api-session';

/** Returns the ids and times of a new record that occurred, and was saved, at `instant`. */
export function createUploadMetadata(config: FormConfig, landingSiteId: string, instant: string) {
  return {
    id: randomUUID(),
    configId: config.id,
    configVersion: config.version,
    landingSiteId,
    occurredAt: instant,
    capturedAt: instant,
    updatedAt: instant,
  };
}

export function assertAllSent(receipts: Receipt[]): void {
  const rejected = receipts.find(({ status }) => status !== 'sent');
  if (rejected) throw new Error(`Record ${rejected.id} was rejected: ${rejected.reason}`);
}

/** Throws if the server rejects a record of `batch`. */
export async function storeBatch(author: ApiSession, batch: BatchRequest): Promise<void> {
  const { results } = await author.fetchBody<BatchReply>('POST', '/records:batch', batch);
  assertAllSent(results);
}
