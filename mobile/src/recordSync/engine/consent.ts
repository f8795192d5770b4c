import { fetchCurrentUser, updateCurrentUser } from '@/session';

import {
  cancelSampleUploads,
  deletePendingOptOut,
  enqueueEarlierSamples,
  hasPendingOptOut,
  insertPendingOptOut,
} from './queueQueries';
import { restoreRecords } from './restore';
import type { SyncContext } from './syncContext';

/** Stops sample uploads on this phone, with or without a connection. */
export function saveOptOut({ store, userId }: SyncContext): Promise<void> {
  return store.write(async (database) => {
    await insertPendingOptOut(database, userId);
    await cancelSampleUploads(database, userId);
  });
}

export async function sendOptOut({ store, api, userId, setUser }: SyncContext): Promise<void> {
  await setUser(await updateCurrentUser(api, { healthSyncConsent: false }));
  await store.write((database) => deletePendingOptOut(database, userId));
}

export async function sendOptIn(context: SyncContext): Promise<void> {
  const { store, api, userId, setUser } = context;
  // Otherwise the server would keep the previous opt-in, which would cover what arrived since the opt-out.
  if (await store.read((database) => hasPendingOptOut(database, userId))) await sendOptOut(context);
  await setUser(await updateCurrentUser(api, { healthSyncConsent: true }));
}

export async function requestEarlierUploads(context: SyncContext): Promise<void> {
  const { store, api, userId } = context;
  // Refreshes each record's deletion count, which the uploads must send.
  await restoreRecords(context);

  const { healthSyncConsentId } = await fetchCurrentUser(api);
  if (!healthSyncConsentId) return;
  await store.write((database) => enqueueEarlierSamples(database, userId, healthSyncConsentId));
}
