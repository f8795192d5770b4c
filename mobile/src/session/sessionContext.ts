import type { User } from '@nearpost/domain';
import { createContext, use } from 'react';

import type { HttpClient } from '@/api/httpClient';

import type { SessionManager, SessionState } from './sessionManager';

export type Session = SessionState & { manager: SessionManager };

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionProvider');
  return session;
}

export function useApi(): HttpClient {
  return useSession().api;
}

/** For screens behind sign-in. A screen that guests can open reads `useSession().user`. */
export function useCurrentUser(): User {
  const { user } = useSession();
  if (!user) throw new Error('useCurrentUser was called without a signed-in user');
  return user;
}
