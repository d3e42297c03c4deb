import { findDatabaseError } from './queries';

// SQLSTATE classes: connection, rollback (deadlock), resources, operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const CONNECTION_FAILURE_PATTERN =
  /^(connect|getaddrinfo) |ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|Connection terminated|not queryable|timeout exceeded when trying to connect/;

function isConnectionFailure(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const { syscall, code, message, cause } = error as NodeJS.ErrnoException;
  return cause
    ? isConnectionFailure(cause)
    : CONNECTION_FAILURE_PATTERN.test(`${syscall} ${code} ${message}`);
}

/** Whether the same statement may succeed later: an outage, an overload or a deadlock. */
export function isTransientError(error: unknown): boolean {
  const sqlState = findDatabaseError(error)?.code;
  return sqlState
    ? TRANSIENT_SQLSTATE_PATTERN.test(sqlState)
    : isConnectionFailure(error);
}
