import type { ClientContext } from '../context';
import type { SendRequest } from '../http/transport';
import type { BatchSizer } from './batch-sizer';

/** The context of one profile's sync. `sendRequest` acts as that profile, on its own server. */
export interface SyncContext extends ClientContext {
  profileId: string;
  sendRequest: SendRequest;
  batchSizer: BatchSizer;
}
