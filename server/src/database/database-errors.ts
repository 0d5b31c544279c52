import { QueryRunnerAlreadyReleasedError } from 'typeorm';

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction: a standby that is not promoted yet
  '40', // transaction_rollback
  '53', // insufficient_resources
  '55000', // object_not_in_prerequisite_state: the database accepts no connection
  '57', // operator_intervention
];

const DATA_SQLSTATE_PREFIXES = [
  '22', // data_exception
  '23', // integrity_constraint_violation
];

/** node-postgres gives these errors no code. */
const LOST_CONNECTION_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

function hasCodePrefix(error: unknown, prefixes: string[]): boolean {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : '';
  return prefixes.some(prefix => String(code).startsWith(prefix));
}

/** Returns true when the same request can succeed once the database is back. */
export function isUnavailableError(error: unknown): boolean {
  return (
    hasCodePrefix(error, [...NETWORK_ERROR_CODES, ...UNAVAILABLE_SQLSTATE_PREFIXES]) ||
    // TypeORM releases a query runner whose connection drops between two queries.
    error instanceof QueryRunnerAlreadyReleasedError ||
    (error instanceof Error && LOST_CONNECTION_PATTERN.test(error.message))
  );
}

/** Returns true when PostgreSQL refused a value, which it will do on every retry. */
export function isDataError(error: unknown): boolean {
  return hasCodePrefix(error, DATA_SQLSTATE_PREFIXES);
}
