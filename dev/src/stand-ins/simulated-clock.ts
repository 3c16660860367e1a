import { DAY_MS } from '@catch/domain/time';
import { readConditions } from './conditions';

export function getSimulatedTime(): number {
  return Date.now() + Number(readConditions().clockOffsetDays) * DAY_MS;
}
