import type { RecordDatabase } from '@/services';

/** Append-only. `user_version` holds the number of migrations that a database has run. */
const MIGRATIONS = [
  `CREATE TABLE records (
     id TEXT PRIMARY KEY,
     owner_id TEXT,
     match_id TEXT,
     source TEXT NOT NULL,
     started_at TEXT NOT NULL,
     ended_at TEXT NOT NULL,
     segments_json TEXT NOT NULL,
     events_json TEXT NOT NULL,
     totals_json TEXT NOT NULL,
     arrived_at TEXT,
     -- The opt-in that is known to precede the record's arrival.
     consent_id TEXT,
     -- The server's state, as of its last response.
     server_created_at TEXT,
     health_included INTEGER NOT NULL DEFAULT FALSE,
     sample_deletion_count INTEGER NOT NULL DEFAULT 0
   );

   CREATE TABLE record_samples (
     record_id TEXT PRIMARY KEY REFERENCES records ON DELETE CASCADE,
     series_json TEXT NOT NULL
   );

   -- Includes the matches in the watch's schedule, so that a record imported offline can name its stadium.
   CREATE TABLE match_labels (match_id TEXT PRIMARY KEY, label_json TEXT NOT NULL);

   CREATE TABLE sync_tasks (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     record_id TEXT NOT NULL REFERENCES records ON DELETE CASCADE,
     kind TEXT NOT NULL,
     -- Both are set only on a sample upload that the user requested: the opt-in and sample_deletion_count then.
     consent_id TEXT,
     deletion_count INTEGER,
     failed_attempt_count INTEGER NOT NULL DEFAULT 0,
     -- Null once the task has failed, until the user retries.
     next_attempt_at_ms INTEGER DEFAULT 0,
     UNIQUE (record_id, kind)
   );

   -- Keeps a deleted record from returning when the watch resends it.
   CREATE TABLE deleted_records (id TEXT PRIMARY KEY);

   -- The last opt-in of each user that this phone has seen, and the inbox's entries when it first saw it.
   CREATE TABLE known_consents (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     user_id TEXT NOT NULL UNIQUE,
     consent_id TEXT NOT NULL,
     earlier_entry_ids_json TEXT NOT NULL
   );

   -- Users who turned consent off on this phone, until the server has stored that.
   CREATE TABLE pending_opt_outs (user_id TEXT PRIMARY KEY);

   -- One row for each change of the signed-in user. A null user_id is a sign-out.
   CREATE TABLE session_changes (id INTEGER PRIMARY KEY, user_id TEXT, changed_at TEXT NOT NULL);

   -- Accounts deleted on this phone. The user's choice also applies to records that arrive later.
   CREATE TABLE deleted_users (id TEXT PRIMARY KEY, should_keep_records INTEGER NOT NULL);`,
];

export async function migrateDatabase(database: RecordDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`Record database version ${version} is newer than the supported ${MIGRATIONS.length}`);
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= version) await database.execAsync(`${migration} PRAGMA user_version = ${index + 1};`);
  }
}
