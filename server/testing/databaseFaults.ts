import type { Pool } from 'pg';
import { vi } from 'vitest';

import { runInTransaction } from '../src/db/transaction';

/** Runs `body` while every write to `tableName` waits for a lock. */
export function runWithBlockedWrites<Result>(pool: Pool, tableName: string, body: () => Promise<Result>) {
  return runInTransaction(pool, async (client) => {
    await client.query(`LOCK ${tableName} IN SHARE MODE`);
    return body();
  });
}

/** Counts the connections to the database of `pool` that wait for a lock. `applicationName` filters them. */
export async function countBlockedConnections(pool: Pool, applicationName?: string) {
  const { rows } = await pool.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'
       AND ($1::text IS NULL OR application_name = $1)`,
    [applicationName],
  );
  return rows.length;
}

/** Resolves when `minCount` connections to the database of `pool` that have `applicationName` wait for a lock. */
export async function waitForBlockedConnections(pool: Pool, applicationName: string, minCount = 1) {
  await vi.waitUntil(async () => (await countBlockedConnections(pool, applicationName)) >= minCount, {
    timeout: 20_000,
  });
}

/** Terminates the connections to the database of `pool` that have `applicationName`. */
export async function terminateConnections(pool: Pool, applicationName: string) {
  await pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [applicationName],
  );
}
