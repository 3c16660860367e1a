import type { ServerServices } from '../services';
import type { ReferenceSource } from './references';

/** What the record routes of one server share. */
export type RecordServices = ServerServices & ReferenceSource;
