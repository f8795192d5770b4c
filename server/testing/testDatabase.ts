import { randomBytes } from 'node:crypto';

import type { Pool } from 'pg';

import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/server/databases';
import { runMigrations } from '../src/db/migrations';
import { runInTransaction } from '../src/db/transaction';

/** Creates a database with a unique name and no tables. */
export async function createUnmigratedDatabase() {
  const name = `nearpost_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** Creates a migrated, empty database with a unique name. */
export async function createTestDatabase() {
  const database = await createUnmigratedDatabase();
  await runMigrations(database.url);
  return database;
}

/** Locks the tables first, because a request from the previous test can still be writing. */
export function deleteAllRows(pool: Pool) {
  return runInTransaction(pool, async (client) => {
    const { rows } = await client.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
    );
    const tableNames = rows.map((row) => row.tablename);
    await client.query(`LOCK ${tableNames.join(', ')} IN EXCLUSIVE MODE`);
    // In one statement, foreign keys are checked after all tables are empty.
    await client.query(
      `WITH ${tableNames.map((name) => `deleted_${name} AS (DELETE FROM ${name})`).join(', ')} SELECT 1`,
    );
  });
}
