import pg from 'pg';

const UNIQUE_VIOLATION_SQLSTATE = '23505';
/** SQLSTATE classes: data exception, such as text with a NUL; program limit exceeded. */
const UNSTORABLE_VALUE_SQLSTATE = /^(22|54)/;
/** SQLSTATE classes: connection; transaction rollback; insufficient resources; operator intervention. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;
const NETWORK_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** pg gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|trying to connect$|is not queryable$/;

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION_SQLSTATE;
}

export function isUnstorableValueError(error: Error): boolean {
  return error instanceof pg.DatabaseError && UNSTORABLE_VALUE_SQLSTATE.test(error.code ?? '');
}

/** True if the same request can succeed later, once the database is back. */
export function isTransientDatabaseError(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError)
    return error.severity === 'FATAL' || TRANSIENT_SQLSTATE.test(error.code ?? '');
  return (
    error.syscall === 'connect' ||
    NETWORK_ERROR_CODE.test(error.code ?? '') ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
