import { runner } from 'node-pg-migrate';

import { runWithConnection } from './connection';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './migrationStatus';

/** Applies the pending migrations in one transaction and returns their names. Concurrent calls run in turn. */
export function runMigrations(databaseUrl: string): Promise<string[]> {
  return runWithConnection(databaseUrl, async (dbClient) => {
    const migrations = await runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    }).catch((cause: Error) => {
      // The runner appends a stack trace to some messages.
      throw new Error(`Migration failed: ${cause.message.split('\n')[0]}`, { cause });
    });
    return migrations.map((migration) => migration.name);
  });
}
