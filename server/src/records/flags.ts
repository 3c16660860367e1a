import { RECORD_FLAGS, type RecordFlag } from '@catch/domain/records/record';

/** Sets or clears each flag that `states` names, and keeps the others. */
export function updateFlags(
  flags: RecordFlag[],
  states: Partial<Record<RecordFlag, boolean>>,
): RecordFlag[] {
  return RECORD_FLAGS.filter((flag) => states[flag] ?? flags.includes(flag));
}
