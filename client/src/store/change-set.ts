/** Collects the writes of one commit, each as an SQL statement and its in-memory counterpart. */
import { sumLineWeights } from '@catch/domain/records/weight';
import type { SqlStatement } from '../services';
import { getUnreadableKey } from './disk-reader';
import { PRELOADED_KINDS, type DocumentKind, type Documents, type RowKey } from './documents';
import type { MemoryTables } from './memory-tables';
import { getRecordCategory, type StoredRecord } from './stored-record';

export interface Change {
  statement: SqlStatement;
  applyToMemory(memory: MemoryTables): void;
}

export type ChangeWriter = ReturnType<typeof createChangeWriter>;

export function createChangeWriter(changes: Change[]) {
  return {
    putDocument<Kind extends DocumentKind>(kind: Kind, key: RowKey, document: Documents[Kind]) {
      changes.push(buildDocumentUpsert(kind, key, JSON.stringify(document)));
    },
    deleteDocument(kind: DocumentKind, key: Required<RowKey>) {
      changes.push({
        statement: {
          sql: 'DELETE FROM documents WHERE kind = ? AND profile_id = ? AND id = ?',
          params: [kind, key.profileId, key.id],
        },
        applyToMemory: (memory) => memory.deleteRow(kind, key),
      });
    },
    putRecord(profileId: string, record: StoredRecord) {
      changes.push(buildRecordUpsert(profileId, record));
    },
  };
}

function buildDocumentUpsert(kind: DocumentKind, key: RowKey, body: string): Change {
  return {
    statement: {
      // Unlike INSERT OR REPLACE, an upsert keeps the rowid, which orders drafts by age.
      sql: `INSERT INTO documents (kind, profile_id, id, body) VALUES (?, ?, ?, ?)
            ON CONFLICT (kind, profile_id, id) DO UPDATE SET body = excluded.body`,
      params: [kind, key.profileId ?? '', key.id ?? '', body],
    },
    applyToMemory(memory) {
      memory.deleteRow('unreadable', getUnreadableKey(kind, key));
      if (PRELOADED_KINDS.includes(kind)) memory.setRow(kind, key, body);
    },
  };
}

function buildRecordUpsert(profileId: string, record: StoredRecord): Change {
  const { id, occurredAt } = record.upload;
  const category = getRecordCategory(record);
  const key = { profileId, id, category };
  const body = JSON.stringify(record);
  return {
    statement: {
      sql: `INSERT OR REPLACE INTO records (profile_id, id, category, occurred_ms, tally_kg, body)
            VALUES (?, ?, ?, ?, ?, ?)`,
      params: [profileId, id, category, Date.parse(occurredAt), getTallyWeight(record), body],
    },
    applyToMemory(memory) {
      memory.deleteRow('unreadable', getUnreadableKey('record', key));
      // A loaded row stays loaded, because a deferred write leaves the disk's copy stale.
      const isUnsent = category === 'outbox' || category === 'rejected';
      if (isUnsent || memory.getRow('record', key)) memory.setRow('record', key, body);
    },
  };
}

/** Returns null for a record that does not count in its author's tally. */
function getTallyWeight({ state, excluded, upload }: StoredRecord): number | null {
  const isCounted = !excluded && state !== 'withdrawing' && state !== 'withdrawn';
  return isCounted ? sumLineWeights(upload.lines) : null;
}
