import type { FileSharer } from '@/services';

import { type RecordRelease, releaseRecords } from './store/ownership';
import type { RecordStore } from './store/recordStore';
import { deleteStoredRecord } from './store/recordWrites';

/** Where this phone holds a record's samples: the database, and the file that a GPX export leaves. */
export type RecordStorage = { store: RecordStore; fileSharer: FileSharer };

export async function deleteLocalRecord(
  { store, fileSharer }: RecordStorage,
  recordId: string,
): Promise<void> {
  await fileSharer.deleteSharedFiles();
  await store.write((database) => deleteStoredRecord(database, recordId));
}

export async function releaseLocalRecords(
  { store, fileSharer }: RecordStorage,
  release: RecordRelease,
): Promise<void> {
  await fileSharer.deleteSharedFiles();
  await store.write((database) => releaseRecords(database, release));
}
