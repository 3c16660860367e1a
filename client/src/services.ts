/** What an entry point hands to the client. */
import type { Clock } from '@catch/domain/time';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** An open SQLite database whose commits are durable (`synchronous=FULL`). */
export interface SqlExecutor {
  queryRows(statement: SqlStatement): Promise<SqlRow[]>;
  /** Applies all of `statements` or none, and resolves once they are on disk. */
  runTransaction(statements: SqlStatement[]): Promise<void>;
}

export interface SecretStore {
  getSecret(key: string): Promise<string | undefined>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export type Unsubscribe = () => void;

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceClock extends Clock {
  /** Milliseconds on a counter that setting the wall clock does not move. It may pause in sleep. */
  getMonotonicMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
}

export interface HttpRequest {
  method: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
}

export type Fetch = (url: string, request: HttpRequest) => Promise<Response>;

export interface ClientServices {
  sql: SqlExecutor;
  secrets: SecretStore;
  connectivity: Connectivity;
  clock: DeviceClock;
  fetch: Fetch;
  /** Cryptographically secure, for record ids and PIN salts. */
  getRandomBytes: (byteCount: number) => Uint8Array;
  settings: {
    /** Empty if the build names no server. */
    defaultServerUrl: string;
    /** False in a phone's release build, which sends credentials only over HTTPS. */
    allowsPlainHttp: boolean;
    /**
     * True where `fetch` itself gzips a string body sent with `Content-Encoding: gzip`, as React
     * Native's does. On Android it also removes that header from a body of bytes.
     */
    fetchCompressesBody?: boolean;
    /** Shown to admins in the list of a member's phones. */
    deviceName: string;
  };
}
