import type { Problem } from '@catch/domain/api/common';
import type { Rejection } from '@catch/domain/records/rejection';

export type ClientErrorCode =
  /** No reply arrived. `fetch` does not tell a TLS failure from any other. */
  | 'network'
  | 'timeout'
  /** Something other than our server answered, such as an operator's out-of-credit page. */
  | 'foreign_reply'
  /** Our server answered with an error: see `problem`. */
  | 'problem'
  | 'session_expired'
  | 'server_url_invalid'
  | 'server_url_insecure'
  | 'storage_write_failed'
  | 'storage_read_failed'
  | 'store_too_new'
  /** See `rejection`. */
  | 'record_invalid'
  | 'record_locked';

export class ClientError extends Error {
  readonly code: ClientErrorCode;
  readonly problem?: Problem;
  readonly rejection?: Rejection;
  /** The HTTP status of a `problem` or `foreign_reply`. */
  readonly status?: number;

  constructor(
    code: ClientErrorCode,
    message: string,
    details: { problem?: Problem; rejection?: Rejection; status?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause });
    this.code = code;
    this.problem = details.problem;
    this.rejection = details.rejection;
    this.status = details.status;
  }
}

export function hasErrorCode(error: unknown, ...codes: ClientErrorCode[]): boolean {
  return error instanceof ClientError && codes.includes(error.code);
}

/** Whether our server answered with the problem `problemCode`. */
export function hasProblemCode(error: unknown, problemCode: string): boolean {
  return error instanceof ClientError && error.problem?.code === problemCode;
}
