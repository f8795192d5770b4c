import pg from 'pg';
import type { Logger } from 'pino';

import { CONNECTION_TIMEOUT_MS } from './connection';

/** Frees a connection that the network dropped silently. Ten of those would otherwise exhaust the pool. */
export const QUERY_TIMEOUT_MS = 30_000;
/** Makes PostgreSQL release the locks of a process that froze or lost its network in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

const { TIMESTAMPTZ, DATE, INT8 } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows use the wire format: ISO instants, YYYY-MM-DD dates and numeric counts.
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

export function createPool(connectionString: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    options: '-c random_page_cost=1.1 -c jit=off -c timezone=UTC',
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients only,
  // so the client's listener, which also covers checked-out clients, is the one that logs.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.warn({ err }, 'database connection lost')),
  );
  return pool;
}
