import { readdir } from 'node:fs/promises';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createUnmigratedDatabase } from '../../../testing/testDatabase';
import { runWithConnection } from '../connection';
import { runMigrations } from '../migrations';
import { assertDatabaseMigrated, MIGRATIONS_DIRECTORY } from '../migrationStatus';

const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).sort();

async function createDatabase() {
  const { url, drop } = await createUnmigratedDatabase();
  onTestFinished(drop);
  return { url, query: (sql: string) => runWithConnection(url, (client) => client.query(sql)) };
}

describe('runMigrations', () => {
  it('applies each migration once when three calls are concurrent', async () => {
    const { url } = await createDatabase();

    const appliedNames = await Promise.all([runMigrations(url), runMigrations(url), runMigrations(url)]);

    expect(appliedNames.flat().map((name) => `${name}.sql`)).toEqual(fileNames);
  });

  it('applies no migration when a later one fails', async () => {
    const { url, query } = await createDatabase();
    await query('CREATE TABLE records ()');

    await expect(runMigrations(url)).rejects.toThrow(/^Migration failed: .*records.*$/);

    expect((await query(`SELECT FROM pg_tables WHERE tablename = 'users'`)).rowCount).toBe(0);
  });
});

describe('assertDatabaseMigrated', () => {
  it('names the pending migration of an outdated database', async () => {
    const { url, query } = await createDatabase();
    await runMigrations(url);
    await query('DELETE FROM migrations WHERE id = (SELECT max(id) FROM migrations)');

    await expect(assertDatabaseMigrated(url)).rejects.toThrow(fileNames.at(-1));
  });

  it('accepts a database that a newer release has migrated', async () => {
    const { url, query } = await createDatabase();
    await runMigrations(url);
    await query(`INSERT INTO migrations (name, run_on) VALUES ('9999_next_release', now())`);

    await expect(assertDatabaseMigrated(url)).resolves.toBeUndefined();
  });
});
