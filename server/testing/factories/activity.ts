import type { ActivityItem, MatchPeriod, MatchSummary, Page } from '@nearpost/domain';

import type { TestPlayer } from './players';
import { getSuccessBody } from './responses';

export function getActivityPage(player: TestPlayer, period: MatchPeriod, cursor?: string | null) {
  return getSuccessBody<Page<ActivityItem>>(player.api.get('/users/me/activity').query({ period, cursor }));
}

export async function getScheduledMatchIds(player: TestPlayer) {
  const { items } = await getSuccessBody<Page<MatchSummary>>(player.api.get('/users/me/schedule'));
  return items.map((match) => match.id);
}
