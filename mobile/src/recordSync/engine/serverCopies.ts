import type { MatchRecord } from '@nearpost/domain';

import { hasErrorCode } from '@/api/errors';
import {
  clearHealthIncluded,
  enqueueSyncTask,
  insertSamples,
  saveServerRecord,
  selectVisibleRecords,
} from '@/records';

import { deleteAllSamples, fetchAllRecords, fetchSamples } from '../api';
import { cancelSampleUploads } from './queueQueries';
import type { SyncContext } from './syncContext';

/** Stores the server's records on this phone, and queues the download of samples that it lacks. */
export async function restoreRecords({ store, api, userId }: SyncContext): Promise<void> {
  const serverRecords = await fetchAllRecords(api);
  const serverRecordIds = new Set(serverRecords.map(({ id }) => id));

  await store.write(async (database) => {
    for (const record of serverRecords) await saveServerRecord(database, record);

    for (const { id, syncState, healthIncluded, hasSamples } of await selectVisibleRecords(
      database,
      userId,
    )) {
      if (syncState === 'synced' && !serverRecordIds.has(id)) {
        // Absence does not prove deletion: the server may have been restored from a backup. If the user did
        // delete the record on another phone, the server refuses this upload with `record_deleted`.
        await enqueueSyncTask(database, id, 'upload_record', new Date());
      } else if (healthIncluded && !hasSamples) {
        await enqueueSyncTask(database, id, 'download_samples', new Date());
      }
    }
  });
}

/** Does nothing when another phone has deleted the samples since the record was listed. */
export async function downloadSamples(
  { store, api }: SyncContext,
  record: MatchRecord,
  signal?: AbortSignal,
): Promise<void> {
  try {
    const samples = await fetchSamples(api, record.id, signal);
    await store.write((database) => insertSamples(database, record, samples));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

/** Deletes all samples from the server, but only after this phone has committed a copy of each series. */
export async function deleteServerCopies(context: SyncContext): Promise<void> {
  const { store, api, userId } = context;
  await restoreRecords(context);
  for (const record of await store.read((database) => selectVisibleRecords(database, userId))) {
    if (record.healthIncluded && !record.hasSamples) await downloadSamples(context, record);
  }

  await store.write((database) => cancelSampleUploads(database, userId));
  await deleteAllSamples(api);
  await store.write((database) => clearHealthIncluded(database, userId));
}
