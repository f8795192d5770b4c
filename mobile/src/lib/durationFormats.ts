import { MINUTE_MS, SECOND_MS } from '@nearpost/domain';

/** Formats a match clock, whose minutes continue past 60: "03:12", "82:02". */
export function formatClock(durationMs: number): string {
  const minutes = Math.floor(durationMs / MINUTE_MS);
  const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
  return [minutes, seconds].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Formats an approximate duration: "45 sec", "8 min". */
export function formatShortDuration(durationMs: number): string {
  return durationMs < MINUTE_MS
    ? `${Math.floor(durationMs / SECOND_MS)} sec`
    : `${Math.round(durationMs / MINUTE_MS)} min`;
}
