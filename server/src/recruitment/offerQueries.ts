import {
  computeOfferExpiry,
  getOfferStatus,
  type NewOffer,
  NotFoundError,
  type Offer,
  type OfferStatus,
  PAGE_SIZE,
} from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOptionalRow, queryRows } from '../db/query';
import { PAGE_ROW_LIMIT } from '../http/pagination';
import { buildTeamRequestSql } from './requestSql';

const SELECT_OFFERS = buildTeamRequestSql(
  'offers',
  `'offer' AS kind, request.position, request.message, request.expires_at AS "expiresAt"`,
);

type OfferRow = Offer & { sequenceNumber: number };

async function queryOffers(
  database: Database,
  clauses: string,
  values: unknown[],
  now: Date,
): Promise<OfferRow[]> {
  const rows = await queryRows<OfferRow>(database, `${SELECT_OFFERS} ${clauses}`, values);
  return rows.map((row) => ({ ...row, status: getOfferStatus(row, now) }));
}

export async function selectOffer(database: Database, offerId: string, now: Date): Promise<Offer | null> {
  const [offer] = await queryOffers(database, 'WHERE request.id = $1', [offerId], now);
  return offer ?? null;
}

export async function getOffer(database: Database, offerId: string, now: Date): Promise<Offer> {
  const offer = await selectOffer(database, offerId, now);
  if (!offer) throw new NotFoundError('offer');
  return offer;
}

/** Newest first. */
export function selectTeamOffers(
  database: Database,
  teamId: string,
  beforeSequenceNumber: number | null,
  now: Date,
): Promise<OfferRow[]> {
  return queryOffers(
    database,
    `WHERE request.team_id = $1 AND request.sequence_number < $2
     ORDER BY request.sequence_number DESC
     LIMIT ${PAGE_ROW_LIMIT}`,
    [teamId, beforeSequenceNumber ?? Number.MAX_SAFE_INTEGER],
    now,
  );
}

/** Active offers come first, so that the limit drops the oldest closed ones. */
export function selectUserOffers(database: Database, userId: string, now: Date): Promise<Offer[]> {
  return queryOffers(
    database,
    `WHERE request.user_id = $1
     ORDER BY (request.status = 'sent' AND request.expires_at > $2) DESC, request.sequence_number DESC
     LIMIT ${PAGE_SIZE}`,
    [userId, now],
    now,
  );
}

/** Returns false when `id` is in use. */
export async function insertOffer(
  client: PoolClient,
  offer: NewOffer & { id: string; authorId: string },
  now: Date,
): Promise<boolean> {
  const { id, teamId, userId, authorId, position, message } = offer;
  const row = await queryOptionalRow(
    client,
    `INSERT INTO offers (id, team_id, user_id, author_id, position, message, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [id, teamId, userId, authorId, position, message, now, computeOfferExpiry(now)],
  );
  return row !== null;
}

export function updateActiveOffer(
  client: PoolClient,
  { teamId, userId }: Pick<Offer, 'teamId' | 'userId'>,
  status: OfferStatus,
  now: Date,
): Promise<void> {
  return executeStatement(
    client,
    `UPDATE offers SET status = $3 WHERE team_id = $1 AND user_id = $2 AND status = 'sent' AND expires_at > $4`,
    [teamId, userId, status, now],
  );
}
