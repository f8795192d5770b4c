import type { MatchRecord } from '@nearpost/domain';

import { hasErrorCode } from '@/api/errors';
import { clearHealthIncluded, insertSamples, selectVisibleRecords } from '@/records';

import { deleteAllSamples, fetchSamples } from '../api';
import { cancelSampleUploads } from './queueQueries';
import { restoreRecords } from './restore';
import type { SyncContext } from './syncContext';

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
