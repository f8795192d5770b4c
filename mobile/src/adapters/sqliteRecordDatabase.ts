import { openDatabaseAsync } from 'expo-sqlite';

import type { RecordDatabase } from '@/services';

import { ensureNoBackupDirectory } from '../../modules/no-backup-storage';

/** expo-sqlite's default directory is part of the iCloud backup, where samples must not go. */
export async function openSqliteRecordDatabase(): Promise<RecordDatabase> {
  return openDatabaseAsync('records.db', {}, await ensureNoBackupDirectory());
}
