import { ClientError, type ClientErrorCode } from '../errors';
import type { ClientServices } from '../services';

/** Returns `services` with every failure of `sql` and `secrets` reported as a `ClientError`. */
export function wrapStorageErrors(services: ClientServices): ClientServices {
  const { sql, secrets } = services;
  return {
    ...services,
    sql: {
      queryRows: (statement) => wrapError('storage_read_failed', () => sql.queryRows(statement)),
      runTransaction: (statements) =>
        wrapError('storage_write_failed', () => sql.runTransaction(statements)),
    },
    secrets: {
      getSecret: (key) => wrapError('storage_read_failed', () => secrets.getSecret(key)),
      setSecret: (key, value) =>
        wrapError('storage_write_failed', () => secrets.setSecret(key, value)),
      deleteSecret: (key) => wrapError('storage_write_failed', () => secrets.deleteSecret(key)),
    },
  };
}

async function wrapError<Result>(
  code: ClientErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new ClientError(code, `A storage operation failed: ${String(cause)}`, { cause });
  }
}
