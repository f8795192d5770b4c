import { getLocalDate } from '@nearpost/domain';

import { type DateStyle, formatDate, formatTime, getDeviceTimeZone } from '@/lib/dateFormats';
import type { StoredRecord } from '@/records';

export function getRecordTitle({ matchLabel, source }: StoredRecord): string {
  return matchLabel?.stadiumName ?? (source === 'watch' ? 'Watch recording' : 'Phone recording');
}

/** In the stadium's time zone, or the device's for a record without a match. */
export function formatRecordDate({ startedAt, matchLabel }: StoredRecord, style: DateStyle): string {
  return formatDate(startedAt, style, matchLabel?.timeZone);
}

export function formatRecordTime({ startedAt, matchLabel }: StoredRecord): string {
  return formatTime(startedAt, matchLabel?.timeZone);
}

/** Returns `YYYY-MM-DD`. */
export function getRecordLocalDate({ startedAt, matchLabel }: StoredRecord): string {
  return getLocalDate(new Date(startedAt), matchLabel?.timeZone ?? getDeviceTimeZone());
}
