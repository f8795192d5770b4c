import type { ActivityItem } from '@nearpost/domain';

import type { PagedQuery } from '@/api/usePagedQuery';
import { useActivity } from '@/matches';
import { useTeamRequests } from '@/recruitment';

import { type ActivityRow, buildActivityRows } from './activityRows';

type ActivityList = {
  /** Undefined until both periods have loaded. */
  rows: ActivityRow[] | undefined;
  /** Pages through the upcoming matches, then the past ones. `refetch` reloads every source. */
  query: PagedQuery<ActivityItem>;
};

export function useActivityList(now: Date): ActivityList {
  const upcoming = useActivity('upcoming');
  const past = useActivity('past');
  const teamRequests = useTeamRequests();
  const isUpcomingComplete = upcoming.data !== undefined && !upcoming.hasNextPage;

  const sources = upcoming.data &&
    past.data && {
      upcomingItems: upcoming.data,
      pastItems: isUpcomingComplete ? past.data : undefined,
      hasMorePastItems: past.hasNextPage,
      teamRequests: teamRequests.data ?? [],
    };

  return {
    rows: sources && buildActivityRows(sources, now),
    query: {
      ...(isUpcomingComplete ? past : upcoming),
      async refetch() {
        const [result] = await Promise.all([upcoming.refetch(), past.refetch(), teamRequests.refetch()]);
        return result;
      },
    },
  };
}
