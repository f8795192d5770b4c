import type { Team } from '@nearpost/domain';

import { formatCount } from '@/lib/numberFormats';
import { joinDetails } from '@/lib/textFormats';
import { useRegion } from '@/regions';

/** Returns a line such as "London · 11 players". */
export function useTeamDescription(team: Team): string {
  const { data: region } = useRegion(team.region);
  return joinDetails(region?.name, !team.isDisbanded && formatCount(team.memberCount, 'player'));
}
