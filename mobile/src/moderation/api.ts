import type { AbuseReport, BlockedPlayer, Page } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

export function fetchBlockedPlayers(
  api: HttpClient,
  cursor: string | undefined,
): Promise<Page<BlockedPlayer>> {
  return api.get('/blocks', { params: { cursor } });
}

export function blockPlayer(api: HttpClient, userId: string): Promise<void> {
  return api.put(`/blocks/${userId}`);
}

export function unblockPlayer(api: HttpClient, userId: string): Promise<void> {
  return api.delete(`/blocks/${userId}`);
}

export function sendAbuseReport(api: HttpClient, report: AbuseReport): Promise<void> {
  return api.post('/abuse-reports', report);
}
