import {
  type FreeAgent,
  type FreeAgentQuery,
  NotFoundError,
  type OfferRecipient,
  type Team,
} from '@nearpost/domain';

import { type Database, executeStatement, queryOptionalRow, queryRowsUnprepared } from '../db/query';
import { type InstantSortKey, PAGE_ROW_LIMIT } from '../http/pagination';

// These conditions on `users` read the parameters $1 to $4, which getScoutParameters returns.
const IS_AVAILABLE = `
  is_free_agent AND deleted_at IS NULL AND suspended_at IS NULL
  AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = users.id AND blocked_id = $2)
  AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $2 AND blocked_id = users.id)`;
const HAS_TEAM_IN_SPORT = 'EXISTS (SELECT FROM team_members WHERE user_id = users.id AND sport = $3)';
const HAS_ACTIVE_OFFER = `
  EXISTS (SELECT FROM offers WHERE user_id = users.id AND team_id = $1 AND status = 'sent' AND expires_at > $4)`;

function getScoutParameters(team: Team, now: Date): unknown[] {
  return [team.id, team.leaderId, team.sport, now];
}

export async function getOfferRecipient(
  database: Database,
  team: Team,
  userId: string,
  now: Date,
): Promise<OfferRecipient> {
  const recipient = await queryOptionalRow<OfferRecipient>(
    database,
    `SELECT ${IS_AVAILABLE} AS "isAvailable", ${HAS_TEAM_IN_SPORT} AS "hasTeamInSport",
            ${HAS_ACTIVE_OFFER} AS "hasActiveOffer"
     FROM users WHERE id = $5`,
    [...getScoutParameters(team, now), userId],
  );
  if (!recipient) throw new NotFoundError('player');
  return recipient;
}

type FreeAgentFilter = Omit<FreeAgentQuery, 'cursor'> & { before: InstantSortKey };

/** Newest account first. */
export function selectFreeAgents(
  database: Database,
  team: Team,
  { region = team.region, position, before }: FreeAgentFilter,
  now: Date,
): Promise<FreeAgent[]> {
  // A generic plan underestimates the rows without `position`, so it reads and sorts the whole region.
  return queryRowsUnprepared(
    database,
    `SELECT id, nickname, positions, avatar_url AS "avatarUrl", created_at AS "createdAt",
            ${HAS_ACTIVE_OFFER} AS "hasActiveOffer"
     FROM users
     WHERE ${IS_AVAILABLE} AND NOT ${HAS_TEAM_IN_SPORT}
       AND home_region = $5 AND ($6::text IS NULL OR $6 = ANY(positions))
       AND (created_at, id) < ($7, $8)
     ORDER BY created_at DESC, id DESC
     LIMIT ${PAGE_ROW_LIMIT}`,
    [...getScoutParameters(team, now), region, position, ...before],
  );
}

export function clearFreeAgentFlag(database: Database, userId: string): Promise<void> {
  return executeStatement(database, 'UPDATE users SET is_free_agent = false WHERE id = $1', [userId]);
}
