/** The steps of importing a list: choose a file, preview it, correct the reading, store it. */
import type { ServerApi } from '@catch/client/client';
import type { BatchCounts } from '@catch/domain/api/batch';
import type { ListImportQuery, ListLayout } from '@catch/domain/api/imports';
import { splitIntoChunks } from '@catch/domain/arrays';
import { MAX_IMPORT_BYTES } from '@catch/domain/imports/limits';
import type { ImportNote } from '@catch/domain/imports/notes';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { PickedFile } from '../../services';
import { useClient, useServices } from '../../state/app-context';
import { buildPath, useServerMutation } from '../../state/server-data';

export type ListPath = '/sites' | '/species';

interface ListReply<Row> {
  rows: Row[];
  notes: ImportNote[];
  layout: ListLayout;
}

export interface ListPreview<Row> extends ListReply<Row> {
  file: PickedFile;
  /** What storing `rows` would do. */
  counts: BatchCounts;
}

/** Small enough for a slow link. Storing is idempotent, so a failed import can be sent again. */
const BATCH_ROW_COUNT = 1000;

export function useListImport<Row>(listPath: ListPath) {
  const { api } = useClient();
  const { files } = useServices();
  const [preview, setPreview] = useState<ListPreview<Row>>();

  const storing = useServerMutation((rows: Row[]) => sendBatches(api, `${listPath}:batch`, rows));
  const reading = useMutation({
    async mutationFn({ file, query }: { file: PickedFile; query: ListImportQuery }) {
      const reply = await api.sendRequest<ListReply<Row>>(
        'POST',
        buildPath(`${listPath}/import`, query),
        file.bytes,
      );
      const counts = await sendBatches(api, `${listPath}:batch?dryRun=true`, reply.rows);
      return { ...reply, file, counts };
    },
    onSuccess: (newPreview) => setPreview(newPreview),
  });
  const picking = useMutation({
    mutationFn: () => files.pickFile(MAX_IMPORT_BYTES),
    onSuccess(file) {
      if (!file) return;
      setPreview(undefined);
      storing.reset();
      if (file === 'too_large') reading.reset();
      else reading.mutate({ file, query: {} });
    },
  });
  return { preview, picking, reading, storing };
}

async function sendBatches(api: ServerApi, path: string, rows: unknown[]): Promise<BatchCounts> {
  const totals = { added: 0, updated: 0, unchanged: 0 };
  for (const batchRows of splitIntoChunks(rows, BATCH_ROW_COUNT)) {
    const counts = await api.sendRequest<BatchCounts>('POST', path, { rows: batchRows });
    totals.added += counts.added;
    totals.updated += counts.updated;
    totals.unchanged += counts.unchanged;
  }
  return totals;
}
