import { addLocalDays, type MatchDay } from '@nearpost/domain';

import { formatCount } from '@/lib/numberFormats';

const CONSECUTIVE_DATE_COUNT = 28;

/** Returns four weeks from `today`, then each later date that has a match or is selected. */
export function listStripDates(today: string, selectedDate: string, days: MatchDay[]): string[] {
  const dates = new Set([
    ...Array.from({ length: CONSECUTIVE_DATE_COUNT }, (_, index) => addLocalDays(today, index)),
    ...days.map((day) => day.date),
    selectedDate,
  ]);
  return [...dates].filter((date) => date >= today).sort();
}

export function getMatchCount(days: MatchDay[], date: string): number {
  return days.find((day) => day.date === date)?.matchCount ?? 0;
}

export function findNextMatchDate(days: MatchDay[], date: string): string | undefined {
  return days.find((day) => day.date > date)?.date;
}

export function formatMatchCount(matchCount: number): string {
  return formatCount(matchCount, 'match', 'matches');
}
