import {
  type ActivityItem,
  type ActivitySection,
  getActivitySection,
  isTeamRequestOpen,
  type TeamRequest,
} from '@nearpost/domain';

type ContentRow = { id: string; date: string } & (
  | { type: 'match'; item: ActivityItem; section: ActivitySection }
  | { type: 'teamRequest'; request: TeamRequest }
);

export type ActivityRow = ContentRow | { id: string; type: 'heading'; title: string; emptyMessage?: string };

type ActivitySources = {
  upcomingItems: ActivityItem[];
  /** Undefined while the Past section cannot be shown. */
  pastItems: ActivityItem[] | undefined;
  hasMorePastItems: boolean;
  teamRequests: TeamRequest[];
};

function buildMatchRow(item: ActivityItem, section: ActivitySection): ContentRow {
  return { id: item.match.id, date: item.match.startAt, type: 'match', item, section };
}

function buildTeamRequestRow(request: TeamRequest): ContentRow {
  return { id: request.id, date: request.createdAt, type: 'teamRequest', request };
}

/** A section without `emptyMessage` is omitted when it has no rows. */
function buildSection(title: string, rows: ContentRow[], emptyMessage?: string): ActivityRow[] {
  if (rows.length > 0) return [{ id: title, type: 'heading', title }, ...rows];
  return emptyMessage ? [{ id: title, type: 'heading', title, emptyMessage }] : [];
}

function buildPastRows(
  { upcomingItems, pastItems = [], hasMorePastItems, teamRequests }: ActivitySources,
  now: Date,
): ContentRow[] {
  // The two lists are fetched separately, so a match that has just moved can be in both.
  const upcomingIds = new Set(upcomingItems.map(({ match }) => match.id));
  const items = [
    ...upcomingItems.filter((item) => getActivitySection(item, now) === 'past'),
    ...pastItems.filter(({ match }) => !upcomingIds.has(match.id)),
  ];
  const oldestLoadedDate = (hasMorePastItems && pastItems.at(-1)?.match.startAt) || '';
  const requests = teamRequests.filter(
    (request) => !isTeamRequestOpen(request) && request.createdAt >= oldestLoadedDate,
  );

  return [...items.map((item) => buildMatchRow(item, 'past')), ...requests.map(buildTeamRequestRow)].sort(
    (first, second) => Date.parse(second.date) - Date.parse(first.date),
  );
}

/** Returns no rows for a user without any activity. */
export function buildActivityRows(sources: ActivitySources, now: Date): ActivityRow[] {
  const { upcomingItems, pastItems, teamRequests } = sources;
  const listRows = (section: ActivitySection): ContentRow[] =>
    upcomingItems
      .filter((item) => getActivitySection(item, now) === section)
      .map((item) => buildMatchRow(item, section));

  const rows = [
    ...buildSection('Invitations', listRows('invited')),
    ...buildSection('Hosting', listRows('hosting')),
    ...buildSection(
      'Offers and team requests',
      teamRequests.filter(isTeamRequestOpen).map(buildTeamRequestRow),
    ),
    ...buildSection('Applied', listRows('applied'), 'No applications are waiting for an answer.'),
    ...buildSection('Approved', listRows('approved'), 'Matches you’re approved for appear here.'),
    ...buildSection('Participating', listRows('participating'), 'Matches move here once the host confirms.'),
    ...(pastItems ? buildSection('Past', buildPastRows(sources, now), 'No past matches yet.') : []),
  ];
  return rows.some((row) => row.type !== 'heading') ? rows : [];
}
