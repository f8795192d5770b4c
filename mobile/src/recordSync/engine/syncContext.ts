import type { User } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';
import type { RecordStorage } from '@/records';

/** The dependencies of one user's sync. `api` belongs to their session, so it cannot act as anyone else. */
export type SyncContext = RecordStorage & {
  api: HttpClient;
  userId: string;
  setUser(user: User): Promise<void>;
};
