import type { MatchReport } from './matchReport';

export type ReportTotals = Pick<MatchReport, 'goalCount' | 'assistCount' | 'playTimeMs' | 'distanceMeters'>;

export type SeasonTotals = ReportTotals & { matchCount: number };

/** `distanceMeters` covers the matches with GPS, and is null when there is none. */
export function computeSeasonTotals(reports: ReportTotals[]): SeasonTotals {
  const sumField = (field: keyof ReportTotals): number =>
    reports.reduce((sum, report) => sum + (report[field] ?? 0), 0);
  const hasDistance = reports.some(({ distanceMeters }) => distanceMeters !== null);

  return {
    matchCount: reports.length,
    goalCount: sumField('goalCount'),
    assistCount: sumField('assistCount'),
    playTimeMs: sumField('playTimeMs'),
    distanceMeters: hasDistance ? sumField('distanceMeters') : null,
  };
}
