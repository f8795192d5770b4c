import { useEffect } from 'react';

import { useForegroundEffect } from '@/lib/useForegroundEffect';
import { useServices } from '@/services';
import { useSession } from '@/session';

import { useRecordServices } from '../recordsContext';
import { logSessionChange } from '../store/ownership';

/** Imports the inbox at launch, on foreground and on each arrival. */
export function useInboxImport(): void {
  const { watchGateway } = useServices();
  const { store, importer } = useRecordServices();
  const { user } = useSession();
  const userId = user?.id ?? null;
  const consentId = user?.healthSyncConsentId;

  useEffect(() => {
    // If this write fails, the samples that arrive before the next launch stay on the phone.
    if (userId && consentId) importer.saveKnownConsent(userId, consentId).catch(() => undefined);
  }, [importer, userId, consentId]);

  useEffect(() => {
    // If this write fails, a record keeps the owner that the watch named, so nobody else can read it.
    store.write((database) => logSessionChange(database, userId, new Date())).catch(() => undefined);
    void importer.importInbox();
    return watchGateway.onRecordArrival(() => void importer.importInbox());
  }, [watchGateway, store, importer, userId]);
  useForegroundEffect(() => void importer.importInbox());
}
