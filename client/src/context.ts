import type { CorrectedClock } from './clock/corrected-clock';
import type { Sessions } from './http/sessions';
import type { Transport } from './http/transport';
import type { ClientServices } from './services';
import type { Store } from './store/open-store';

/** The parts that the client's features share. */
export interface ClientContext {
  services: ClientServices;
  store: Store;
  clock: CorrectedClock;
  transport: Transport;
  sessions: Sessions;
}
