import { computeSeasonTotals, type SeasonTotals } from '@nearpost/domain';
import { groups } from 'd3-array';

import type { StoredRecord } from '@/records';

import { getRecordLocalDate } from './labels';

export type ReportListRow =
  | { kind: 'season'; id: string; year: number; totals: SeasonTotals }
  | { kind: 'unownedHeading'; id: string }
  | { kind: 'record'; id: string; record: StoredRecord };

function buildRecordRow(record: StoredRecord): ReportListRow {
  return { kind: 'record', id: record.id, record };
}

/** A season is a calendar year, because amateur leagues share no other boundary. */
function getSeasonYear(record: StoredRecord): number {
  return Number(getRecordLocalDate(record).slice(0, 4));
}

function buildSeasonRows(records: StoredRecord[]): ReportListRow[] {
  return groups(records, getSeasonYear).flatMap(([year, seasonRecords]) => [
    {
      kind: 'season',
      id: `season-${year}`,
      year,
      totals: computeSeasonTotals(seasonRecords.map(({ totals }) => totals)),
    },
    ...seasonRecords.map(buildRecordRow),
  ]);
}

/** `records` are newest first. One without an owner may be someone else's, so it counts toward no season. */
export function buildReportListRows(records: StoredRecord[]): ReportListRow[] {
  const unownedRows = records.filter(({ ownerId }) => ownerId === null).map(buildRecordRow);
  const seasonRows = buildSeasonRows(records.filter(({ ownerId }) => ownerId !== null));
  return unownedRows.length > 0
    ? [{ kind: 'unownedHeading', id: 'unowned' }, ...unownedRows, ...seasonRows]
    : seasonRows;
}
