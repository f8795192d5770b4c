import { isCoveredByConsent } from '@nearpost/domain';

import { hasErrorCode } from '@/api/errors';
import {
  deleteLocalRecord,
  saveServerRecord,
  selectSamples,
  selectVisibleRecord,
  type StoredRecord,
  type SyncTaskKind,
  uploadRecord,
} from '@/records';
import { fetchCurrentUser } from '@/session';

import { uploadSamples } from '../api';
import { deleteTask, saveFailedAttempt, type SyncTask } from './queueQueries';
import { downloadSamples } from './serverCopies';
import type { SyncContext } from './syncContext';

type TaskInput = { task: SyncTask; record: StoredRecord; signal: AbortSignal };

async function handleRecordUpload(context: SyncContext, { record }: TaskInput): Promise<void> {
  const { store, api } = context;
  try {
    const serverRecord = await uploadRecord(api, record);
    await store.write((database) => saveServerRecord(database, serverRecord));
  } catch (error) {
    if (!hasErrorCode(error, 'record_deleted')) throw error;
    await deleteLocalRecord(context, record.id);
  }
}

async function handleSampleUpload(
  { store, api }: SyncContext,
  { task, record, signal }: TaskInput,
): Promise<void> {
  const consentId = task.consentId ?? record.consentId;
  const isDeletedSinceRequest = record.sampleDeletionCount > (task.deletionCount ?? 0);
  if (!consentId || record.healthIncluded || isDeletedSinceRequest) return;

  // Another phone may have changed consent, so the session's copy of the user is not enough.
  const user = await fetchCurrentUser(api, signal);
  if (!isCoveredByConsent(user, consentId)) return;

  const samples = await store.read((database) => selectSamples(database, record.id));
  if (!samples) return;
  const options = task.deletionCount === null ? {} : { restore: true, deletionCount: task.deletionCount };
  try {
    const serverRecord = await uploadSamples(api, record.id, samples, { ...options, consentId, signal });
    await store.write((database) => saveServerRecord(database, serverRecord));
  } catch (error) {
    const isFinalRefusal = hasErrorCode(error, 'consent_required', 'samples_deleted', 'not_found');
    if (!isFinalRefusal) throw error;
  }
}

/** Each handler is idempotent, because the app can end between a response and the deletion of its task. */
const TASK_HANDLERS: Record<SyncTaskKind, (context: SyncContext, input: TaskInput) => Promise<void>> = {
  upload_record: handleRecordUpload,
  upload_samples: handleSampleUpload,
  download_samples: (context, { record, signal }) => downloadSamples(context, record, signal),
};

/** Makes one attempt. Rejects, and counts no attempt, when offline, signed out or aborted. */
export async function attemptTask(context: SyncContext, task: SyncTask, signal: AbortSignal): Promise<void> {
  const { store, userId } = context;
  try {
    const record = await store.read((database) => selectVisibleRecord(database, userId, task.recordId));
    if (record) await TASK_HANDLERS[task.kind](context, { task, record, signal });
    await store.write((database) => deleteTask(database, task));
  } catch (error) {
    if (signal.aborted || hasErrorCode(error, 'offline', 'unauthenticated')) throw error;
    await store.write((database) => saveFailedAttempt(database, task, Date.now()));
  }
}
