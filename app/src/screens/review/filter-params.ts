import type { RecordFilters } from '@catch/domain/api/records';
import { RECORD_FLAGS } from '@catch/domain/records/record';
import { isCalendarDate } from '@catch/domain/time';

export const RECORD_STATES = ['needsReview', ...RECORD_FLAGS, 'excluded'] as const;
type RecordState = (typeof RECORD_STATES)[number];

/** The filters in the screen's address, where every value is text. */
export type FilterParams = Omit<RecordFilters, 'flag' | 'excluded' | 'needsReview'> & {
  state?: RecordState;
};

export const NO_FILTERS: Record<keyof FilterParams, undefined> = {
  from: undefined,
  to: undefined,
  siteId: undefined,
  memberId: undefined,
  speciesId: undefined,
  state: undefined,
};

/** An address may be mistyped or truncated. */
export function removeInvalidDates({
  from = '',
  to = '',
  ...params
}: FilterParams = {}): FilterParams {
  return {
    ...params,
    from: isCalendarDate(from) ? from : undefined,
    to: isCalendarDate(to) ? to : undefined,
  };
}

export function countFilters(params: FilterParams): number {
  return Object.values(params).filter(Boolean).length;
}

export function toRecordFilters({ state, ...filters }: FilterParams): RecordFilters {
  const isProperty = state === 'needsReview' || state === 'excluded';
  return isProperty ? { ...filters, [state]: true } : { ...filters, flag: state };
}
