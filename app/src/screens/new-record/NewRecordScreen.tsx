import {
  resumeEntry,
  startEditEntry,
  startEntry,
  startNextBoatEntry,
} from '@catch/client/entry/open-entry';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue, useClient } from '../../state/app-context';
import { ErrorNotice } from '../../ui/Notice';
import { LoadingState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { EntryStepper } from './EntryStepper';
import type { NewRecordParams } from './routes';

export function NewRecordScreen() {
  const { t } = useTranslation();
  const { draftId, recordId } = useRoute<RouteProp<NewRecordParams, 'NewRecord'>>().params ?? {};
  const client = useClient();
  const catalogue = useCatalogue();
  const [entry, setEntry] = useState(() => {
    const resumedEntry = resumeEntry(client, recordId ?? draftId);
    return recordId ? resumedEntry : (resumedEntry ?? startEntry(client, catalogue));
  });
  const { mutate: loadRecord, error } = useMutation({
    mutationFn: (id: string) => startEditEntry(client, id),
    onSuccess: (editEntry) => setEntry(editEntry),
  });

  useEffect(() => {
    if (!entry && recordId) loadRecord(recordId);
  }, [entry, recordId, loadRecord]);

  if (!entry) {
    return (
      <Screen title={t('entry.editTitle')}>
        {error ? <ErrorNotice error={error} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <EntryStepper
      entry={entry}
      onNextBoat={(siteId) => setEntry(startNextBoatEntry(client, catalogue, siteId))}
    />
  );
}
