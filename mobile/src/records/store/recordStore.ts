import { Mutex } from '@/lib/mutex';
import type { RecordDatabase } from '@/services';

import { migrateDatabase } from './migrations';

type Operation<Result> = (database: RecordDatabase) => Promise<Result>;

async function runInTransaction<Result>(
  database: RecordDatabase,
  operation: Operation<Result>,
): Promise<Result> {
  await database.execAsync('BEGIN');
  try {
    const result = await operation(database);
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk, and ROLLBACK then fails.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Serializes access to the one connection, so that no read or write joins another caller's transaction. */
export class RecordStore {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private database: RecordDatabase | null = null;

  constructor(private readonly openDatabase: () => Promise<RecordDatabase>) {}

  read<Result>(operation: Operation<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => operation(await this.getDatabase()));
  }

  /** Runs `operation` in a transaction, and resolves after the commit. */
  async write<Result>(operation: Operation<Result>): Promise<Result> {
    const result = await this.mutex.runExclusive(async () =>
      runInTransaction(await this.getDatabase(), operation),
    );
    this.listeners.forEach((listener) => listener());
    return result;
  }

  /** Calls `listener` after each commit. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Opens the database on first use. After a failure, the next use tries again. */
  private async getDatabase(): Promise<RecordDatabase> {
    if (this.database) return this.database;

    const database = await this.openDatabase();
    // secure_delete overwrites deleted samples, which would otherwise stay in the file's free pages.
    await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
    await runInTransaction(database, migrateDatabase);
    this.database = database;
    return database;
  }
}
