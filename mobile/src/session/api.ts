import type { User, UserUpdate } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export function fetchCurrentUser(api: HttpClient, signal?: AbortSignal): Promise<User> {
  return api.get('/users/me', { signal });
}

export function updateCurrentUser(api: HttpClient, update: UserUpdate): Promise<User> {
  return api.patch('/users/me', update);
}
