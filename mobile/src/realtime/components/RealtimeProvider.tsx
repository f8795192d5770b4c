import { type ReactNode, useEffect, useMemo } from 'react';

import { useIsOnline } from '@/api/useIsOnline';
import { useForegroundEffect } from '@/lib/useForegroundEffect';
import { useServices } from '@/services';
import { useSession } from '@/session';

import { RealtimeConnection } from '../realtimeConnection';
import { RealtimeContext } from '../realtimeContext';

type Props = { children: ReactNode };

/** Keeps one socket connected while a user is signed in and the device is online. */
export function RealtimeProvider({ children }: Props): ReactNode {
  const services = useServices();
  const { tokenSource } = useSession();
  const isOnline = useIsOnline();
  const connection = useMemo(
    () => tokenSource && new RealtimeConnection(services, tokenSource),
    [services, tokenSource],
  );

  useEffect(() => {
    if (isOnline) connection?.open();
    return () => connection?.close();
  }, [connection, isOnline]);

  useForegroundEffect(() => {
    if (isOnline) connection?.open();
  });

  return <RealtimeContext value={connection}>{children}</RealtimeContext>;
}
