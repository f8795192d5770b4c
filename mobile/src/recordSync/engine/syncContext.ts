import type { User } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';
import type { RecordStore } from '@/records';

/** The dependencies of one user's sync. `api` belongs to their session, so it cannot act as anyone else. */
export type SyncContext = {
  store: RecordStore;
  api: HttpClient;
  userId: string;
  setUser(user: User): Promise<void>;
};
