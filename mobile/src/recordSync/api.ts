import {
  MINUTE_MS,
  type Page,
  type RecordChecksum,
  type SampleSeries,
  type SampleUploadOptions,
  type ServerRecord,
} from '@nearpost/domain';

import type { HttpClient } from '@/api/httpClient';

/** Allows the largest series, 4 MB, at 200 kbit/s. */
const SAMPLE_TRANSFER_TIMEOUT_MS = 3 * MINUTE_MS;

export async function fetchRecordChecksum(api: HttpClient): Promise<string> {
  return (await api.get<RecordChecksum>('/records/checksum')).checksum;
}

export async function fetchAllRecords(api: HttpClient): Promise<ServerRecord[]> {
  const records: ServerRecord[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<ServerRecord> = await api.get('/records', { params: { cursor } });
    records.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return records;
}

export function fetchSamples(api: HttpClient, recordId: string, signal?: AbortSignal): Promise<SampleSeries> {
  return api.get(`/records/${recordId}/samples`, { signal, timeout: SAMPLE_TRANSFER_TIMEOUT_MS });
}

export function uploadSamples(
  api: HttpClient,
  recordId: string,
  samples: SampleSeries,
  { signal, ...params }: SampleUploadOptions & { signal: AbortSignal },
): Promise<ServerRecord> {
  return api.put(`/records/${recordId}/samples`, samples, {
    params,
    signal,
    timeout: SAMPLE_TRANSFER_TIMEOUT_MS,
  });
}

export function deleteAllSamples(api: HttpClient): Promise<void> {
  return api.delete('/users/me/samples');
}
