import type { RecordUpload, ServerRecord } from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

/** Names each field, because a `StoredRecord` also holds totals, which are health data. */
export function uploadRecord(api: HttpClient, record: RecordUpload): Promise<ServerRecord> {
  const { id, matchId, source, startedAt, endedAt, segments, events } = record;
  const consentId = record.consentId ?? undefined;
  return api.post('/records', { id, matchId, source, startedAt, endedAt, segments, events, consentId });
}

export function linkServerRecord(
  api: HttpClient,
  recordId: string,
  matchId: string | null,
): Promise<ServerRecord> {
  return api.patch(`/records/${recordId}`, { matchId });
}

export function deleteServerRecord(api: HttpClient, recordId: string): Promise<void> {
  return api.delete(`/records/${recordId}`);
}
