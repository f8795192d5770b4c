import {
  type ActivityItem,
  type Application,
  applyApplicationDeadlines,
  findUserApplication,
  getApproverId,
  hasMatchStarted,
  type MatchPeriodQuery,
  type MatchSummary,
  type Page,
} from '@nearpost/domain';

import { selectApplicationDetails, selectPendingApplications, selectUserApplications } from '../applications';
import type { ServiceContext } from '../context';
import { buildPage } from '../http/pagination';
import { convertToMatchSummary, decodeMatchCursor, getMatchSortKey } from '../matches';
import { type ActivityRow, selectActivityRows, selectSchedule } from './queries';

/** How many of a match's pending applications an item carries. Manage Match lists the rest. */
const PREVIEW_APPLICATION_COUNT = 5;

export async function listActivity(
  { pool, clock }: ServiceContext,
  userId: string,
  query: MatchPeriodQuery,
): Promise<Page<ActivityItem>> {
  const now = clock.now();
  const scope = { userId, period: query.period, sortKey: decodeMatchCursor(query) };
  const { items: rows, nextCursor } = buildPage(await selectActivityRows(pool, scope, now), getMatchSortKey);

  const matchIds = rows.map((row) => row.id);
  const unstartedMatchIds = rows.filter((row) => !hasMatchStarted(row, now)).map((row) => row.id);
  const [ownApplications, pendingApplications] = await Promise.all([
    selectUserApplications(pool, userId, matchIds),
    selectPendingApplications(pool, unstartedMatchIds),
  ]);

  function listApplicationsToDecide(row: ActivityRow): Application[] {
    return pendingApplications.filter(
      (application) => application.matchId === row.id && getApproverId(row, application) === userId,
    );
  }

  const previewIds = rows
    .flatMap((row) => listApplicationsToDecide(row).slice(0, PREVIEW_APPLICATION_COUNT))
    .map((application) => application.id);
  const previews = await selectApplicationDetails(pool, previewIds, now);

  const items = rows.map((row): ActivityItem => {
    const match = convertToMatchSummary(row, now);
    const matchApplications = ownApplications.filter(({ matchId }) => matchId === row.id);
    // A member plays through the team, regardless of an earlier application.
    const application = row.teamSide ? null : findUserApplication(matchApplications, userId);
    return {
      match,
      isHost: row.hostUserId === userId,
      teamSide: row.teamSide,
      application: application && applyApplicationDeadlines(application, match, now),
      invitationId: row.invitationId,
      teamExitReason: row.teamSide ? null : row.teamExitReason,
      pendingCount: listApplicationsToDecide(row).length,
      pendingApplications: previews.filter(({ matchId }) => matchId === row.id),
    };
  });
  return { items, nextCursor };
}

/** The user's next hosted, approved and team matches, each until it finishes. One page only. */
export async function listSchedule(
  { pool, clock }: ServiceContext,
  userId: string,
): Promise<Page<MatchSummary>> {
  const now = clock.now();
  const rows = await selectSchedule(pool, userId, now);
  return { items: rows.map((row) => convertToMatchSummary(row, now)), nextCursor: null };
}
