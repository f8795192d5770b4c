import pg from 'pg';

const SQLSTATE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, on a former primary
  '25P03', // idle in transaction timeout
  '28', // invalid authorization
  '3D', // unknown database
  '53', // insufficient resources
  '55000', // database not accepting connections
  '57', // operator intervention, such as a shutdown
];

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOENT', // the Unix socket of a stopped server
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** pg gives these errors neither a class nor a code. */
const DRIVER_ERROR_MESSAGES = [
  'Client has encountered a connection error and is not queryable',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

/** Whether `error` is a failure of the database or of the connection to it, rather than of one statement. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;

  const code = 'code' in error ? String(error.code) : '';
  if (error instanceof pg.DatabaseError) return SQLSTATE_PREFIXES.some((prefix) => code.startsWith(prefix));
  return NETWORK_ERROR_CODES.includes(code) || DRIVER_ERROR_MESSAGES.includes(error.message);
}
