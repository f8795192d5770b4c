import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services';

import { SessionContext } from '../sessionContext';
import { SessionManager } from '../sessionManager';
import { UserRefresher } from './UserRefresher';

type Props = { children: ReactNode };

/** Renders nothing until the stored session and its cache are restored. */
export function SessionProvider({ children }: Props): ReactNode {
  const services = useServices();
  const [manager] = useState(() => new SessionManager(services));
  const state = useStore(manager.store);

  useEffect(() => {
    void manager.restoreSession();
    return () => manager.closeSession();
  }, [manager]);

  if (!state) return null;
  return (
    <SessionContext value={{ ...state, manager }}>
      <QueryClientProvider client={state.queryClient}>
        {state.user && <UserRefresher key={state.user.id} />}
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
