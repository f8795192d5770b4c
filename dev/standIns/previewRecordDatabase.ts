import { openDatabaseAsync } from 'expo-sqlite';

import type { RecordDatabase } from '@/services';

/**
 * Uses expo-sqlite's default directory, because neither a browser nor Expo Go has the no-backup-storage
 * module. In a browser, only one tab can hold the database open.
 */
export function openPreviewRecordDatabase(): Promise<RecordDatabase> {
  return openDatabaseAsync('records.db');
}
