import type { DeletionStatus, Reauthentication } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export function deleteAccount(api: HttpClient, reauthentication: Reauthentication): Promise<void> {
  return api.delete('/users/me', { data: reauthentication });
}

export function fetchDeletionStatus(api: HttpClient, userId: string): Promise<DeletionStatus> {
  return api.get(`/users/${userId}/deletion`);
}
