import { fetchCurrentUser, updateCurrentUser } from '@/session';

import {
  cancelSampleUploads,
  deletePendingOptOut,
  enqueueEarlierSamples,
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

export async function sendOptIn({ store, api, userId, setUser }: SyncContext): Promise<void> {
  // Whatever is queued arrived before the opt-in, whatever this phone's clock says.
  await store.write((database) => cancelSampleUploads(database, userId));
  await setUser(await updateCurrentUser(api, { healthSyncConsent: true }));
  await store.write((database) => deletePendingOptOut(database, userId));
}

export async function requestEarlierUploads(context: SyncContext): Promise<void> {
  const { store, api, userId } = context;
  // Refreshes each record's deletion count, which the uploads must send.
  await restoreRecords(context);

  // Dating the request by the server's clock makes it valid for exactly the current opt-in.
  const { healthSyncConsent, healthSyncConsentChangedAt } = await fetchCurrentUser(api);
  if (!healthSyncConsent || !healthSyncConsentChangedAt) return;
  await store.write((database) => enqueueEarlierSamples(database, userId, healthSyncConsentChangedAt));
}
