import { serializeRecordStates, type ServerRecord } from '@nearpost/domain';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import {
  enqueueSyncTask,
  saveServerRecord,
  selectRecordStates,
  selectVisibleRecords,
  type StoredRecord,
} from '@/records';

import { fetchAllRecords, fetchRecordChecksum } from '../api';
import type { SyncContext } from './syncContext';

function isUpToDate(stored: StoredRecord, record: ServerRecord): boolean {
  return (
    stored.serverCreatedAt === record.createdAt &&
    stored.matchId === record.matchId &&
    stored.healthIncluded === record.healthIncluded &&
    stored.sampleDeletionCount === record.sampleDeletionCount
  );
}

/** Compares content, because a version number would miss a server that was restored from a backup. */
async function hasServerChanges({ store, api, userId }: SyncContext): Promise<boolean> {
  const serverChecksum = await fetchRecordChecksum(api);
  const states = await store.read((database) => selectRecordStates(database, userId));
  const localChecksum = await digestStringAsync(CryptoDigestAlgorithm.SHA256, serializeRecordStates(states));
  return serverChecksum !== localChecksum;
}

/** Stores the server's records on this phone, and queues the download of samples that it lacks. */
export async function restoreRecords(context: SyncContext): Promise<void> {
  if (!(await hasServerChanges(context))) return;

  const { store, api, userId } = context;
  const serverRecords = await fetchAllRecords(api);
  const serverRecordIds = new Set(serverRecords.map(({ id }) => id));

  await store.write(async (database) => {
    const storedRecords = await selectVisibleRecords(database, userId);
    const storedRecordsById = new Map(storedRecords.map((stored) => [stored.id, stored]));

    for (const record of serverRecords) {
      const stored = storedRecordsById.get(record.id);
      if (!stored || !isUpToDate(stored, record)) await saveServerRecord(database, record);
    }

    // Absence does not prove deletion: the server may have been restored from a backup. If the user did
    // delete the record on another phone, the server refuses this upload with `record_deleted`.
    const missingRecords = storedRecords.filter(
      ({ id, serverCreatedAt }) => serverCreatedAt && !serverRecordIds.has(id),
    );
    for (const { id } of missingRecords) await enqueueSyncTask(database, id, 'upload_record');
  });
}
