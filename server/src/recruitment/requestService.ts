import type { TeamRequest } from '@nearpost/domain';

import type { ServiceContext } from '../context';
import { selectUserTeamApplications } from './applicationQueries';
import { selectUserOffers } from './offerQueries';

/** The user's recent team applications and received offers, newest first. */
export async function listTeamRequests(
  { pool, clock }: ServiceContext,
  userId: string,
): Promise<TeamRequest[]> {
  const [offers, applications] = await Promise.all([
    selectUserOffers(pool, userId, clock.now()),
    selectUserTeamApplications(pool, userId),
  ]);
  return [...offers, ...applications].sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );
}
