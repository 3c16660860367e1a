import type { ListedRecord } from '@catch/domain/api/records';
import { MAX_RECORDS_PER_DECISION } from '@catch/domain/records/record';
import { useState } from 'react';

const getVersionKey = ({ id, changeCount }: ListedRecord) => `${id}/${changeCount}`;

/** A record that changes, or leaves `records`, is no longer selected. */
export function useSelection(records: ListedRecord[]) {
  const [versionKeys, setVersionKeys] = useState(() => new Set<string>());
  const isSelected = (record: ListedRecord) => versionKeys.has(getVersionKey(record));
  const selectedRecords = records.filter(isSelected);

  function selectRecords(selection: ListedRecord[]) {
    setVersionKeys(new Set(selection.slice(0, MAX_RECORDS_PER_DECISION).map(getVersionKey)));
  }

  function toggleRecord(record: ListedRecord) {
    const others = selectedRecords.filter(({ id }) => id !== record.id);
    selectRecords(isSelected(record) ? others : [...others, record]);
  }

  return { selectedRecords, isSelected, selectRecords, toggleRecord };
}
