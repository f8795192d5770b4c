import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteRecordDatabase } from '@/adapters/sqliteRecordDatabase';

import appConfig from '../../app.config';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('../../modules/no-backup-storage', () => ({ ensureNoBackupDirectory: async () => '/no_backup' }));

const WATCH_MANIFEST_PATH = join(__dirname, '../../../wear/app/src/main/AndroidManifest.xml');

it('opens the record database in the no-backup directory', async () => {
  await openSqliteRecordDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('records.db', {}, '/no_backup');
});

it('disables Android backup for the phone app', () => {
  expect(appConfig.android?.allowBackup).toBe(false);
});

it('disables Android backup for the watch app', () => {
  expect(readFileSync(WATCH_MANIFEST_PATH, 'utf8')).toContain('android:allowBackup="false"');
});
