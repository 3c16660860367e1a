import type { Clock } from '@catch/domain/time';
import type { Database } from './database/connect';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail server does not accept the message. */
  sendMail(mail: Mail): Promise<void>;
}

export interface ServerSettings {
  authSecret: string;
  /** The address at which users reach the server, without a trailing slash. */
  publicUrl: string;
  /** Absolute path of the built browser app. Without it, `/app/` is not served. */
  appDirectory?: string;
  /** Multiplies every rate limit. Defaults to 1. */
  rateLimitFactor?: number;
}

/** Everything that an entry point hands to the server. */
export interface ServerServices {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  settings: ServerSettings;
}
