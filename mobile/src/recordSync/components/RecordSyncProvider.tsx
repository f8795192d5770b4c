import { type ReactNode, useEffect, useMemo } from 'react';

import { useIsOnline } from '@/api/useIsOnline';
import { useForegroundEffect } from '@/lib/useForegroundEffect';
import { useRecordServices } from '@/records';
import { useServices } from '@/services';
import { useSession } from '@/session';

import { SyncEngine } from '../engine/syncEngine';
import { SyncEngineContext } from '../engineContext';

type Props = { children: ReactNode };

/** Runs the signed-in user's sync queue while the phone is online. */
export function RecordSyncProvider({ children }: Props): ReactNode {
  const { store } = useRecordServices();
  const { fileSharer } = useServices();
  const { user, api, manager } = useSession();
  const isOnline = useIsOnline();
  const userId = user?.id;

  const engine = useMemo(
    () =>
      userId
        ? new SyncEngine({ store, fileSharer, api, userId, setUser: (nextUser) => manager.setUser(nextUser) })
        : null,
    [store, fileSharer, api, userId, manager],
  );

  useEffect(() => (isOnline ? engine?.start() : undefined), [engine, isOnline]);
  useForegroundEffect(() => void engine?.synchronize());

  return <SyncEngineContext value={engine}>{children}</SyncEngineContext>;
}
