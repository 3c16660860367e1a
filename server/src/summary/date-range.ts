import type { DateRange } from '@catch/domain/api/summary';
import { ProblemError } from '../http/problems';

/** A reversed range would otherwise look like a period without landings. */
export function assertDateOrder({ from, to }: DateRange): void {
  if (from && to && from > to)
    throw new ProblemError('malformed_request', `"from" (${from}) is after "to" (${to}).`);
}
