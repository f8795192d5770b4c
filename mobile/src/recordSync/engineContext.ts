import { createContext, use } from 'react';

import type { SyncEngine } from './engine/syncEngine';

/** Null while no user is signed in. */
export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncEngineContext);
  if (!engine) throw new Error('useSyncEngine was called without a signed-in user');
  return engine;
}
