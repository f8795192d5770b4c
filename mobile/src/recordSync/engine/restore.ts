import type { ServerRecord } from '@nearpost/domain';

import { enqueueSyncTask, saveServerRecord, selectVisibleRecords, type StoredRecord } from '@/records';

import { fetchAllRecords } from '../api';
import type { SyncContext } from './syncContext';

function isUpToDate(stored: StoredRecord, record: ServerRecord): boolean {
  return (
    stored.serverCreatedAt === record.createdAt &&
    stored.matchId === record.matchId &&
    stored.healthIncluded === record.healthIncluded &&
    stored.sampleDeletionCount === record.sampleDeletionCount
  );
}

/** Stores the server's records on this phone, and queues the download of samples that it lacks. */
export async function restoreRecords({ store, api, userId }: SyncContext): Promise<void> {
  const serverRecords = await fetchAllRecords(api);
  const serverRecordIds = new Set(serverRecords.map(({ id }) => id));
  const now = new Date();

  await store.write(async (database) => {
    const storedRecords = await selectVisibleRecords(database, userId);
    const storedRecordsById = new Map(storedRecords.map((stored) => [stored.id, stored]));

    for (const record of serverRecords) {
      const stored = storedRecordsById.get(record.id);
      if (!stored || !isUpToDate(stored, record)) await saveServerRecord(database, record);
      if (record.healthIncluded && !stored?.hasSamples) {
        await enqueueSyncTask(database, record.id, 'download_samples', now);
      }
    }

    // Absence does not prove deletion: the server may have been restored from a backup. If the user did
    // delete the record on another phone, the server refuses this upload with `record_deleted`.
    const missingRecords = storedRecords.filter(
      ({ id, serverCreatedAt }) => serverCreatedAt && !serverRecordIds.has(id),
    );
    for (const { id } of missingRecords) await enqueueSyncTask(database, id, 'upload_record', now);
  });
}
