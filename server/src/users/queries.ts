import { NotFoundError, type User, type UserUpdate } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, queryOptionalRow } from '../db/query';

const USER_COLUMNS = `
  id, email, nickname, positions, avatar_url AS "avatarUrl", home_region AS "homeRegion",
  is_free_agent AS "isFreeAgent", password_hash IS NOT NULL AS "hasPassword",
  health_sync_consent AS "healthSyncConsent", health_sync_consent_id AS "healthSyncConsentId",
  health_sync_consent_changed_at AS "healthSyncConsentChangedAt", created_at AS "createdAt"`;

const SELECT_USER = `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 AND deleted_at IS NULL`;

/** Builds a SQL expression that yields the `UserSummary` of the `users` row named `tableAlias`. */
export function buildUserSummarySql(tableAlias: string): string {
  return `json_build_object('id', ${tableAlias}.id, 'nickname', ${tableAlias}.nickname,
    'positions', ${tableAlias}.positions, 'avatarUrl', ${tableAlias}.avatar_url)`;
}

async function queryUser(database: Database, sql: string, values: unknown[]): Promise<User> {
  const user = await queryOptionalRow<User>(database, sql, values);
  if (!user) throw new NotFoundError('player');
  return user;
}

export function getUser(database: Database, userId: string): Promise<User> {
  return queryUser(database, SELECT_USER, [userId]);
}

/** Reads the user, and delays a consent change or account deletion until the transaction ends. */
export function lockUserForShare(client: PoolClient, userId: string): Promise<User> {
  return queryUser(client, `${SELECT_USER} FOR SHARE`, [userId]);
}

export function lockUserForUpdate(client: PoolClient, userId: string): Promise<User> {
  return queryUser(client, `${SELECT_USER} FOR NO KEY UPDATE`, [userId]);
}

type NewUser = { email: string; passwordHash: string | null };

/** Returns null when `email` already has an account. */
export function insertUser(
  database: Database,
  { email, passwordHash }: NewUser,
  now: Date,
): Promise<User | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO users (email, password_hash, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [email, passwordHash, now],
  );
}

export function updateUserColumns(
  database: Database,
  userId: string,
  update: UserUpdate,
  now: Date,
): Promise<User> {
  return queryUser(
    database,
    `UPDATE users SET
       nickname = coalesce($2, nickname),
       positions = coalesce($3, positions),
       home_region = coalesce($4, home_region),
       is_free_agent = coalesce($5, is_free_agent),
       health_sync_consent = coalesce($6, health_sync_consent),
       health_sync_consent_id =
         CASE WHEN coalesce($6, health_sync_consent) THEN coalesce(health_sync_consent_id, gen_random_uuid()) END,
       health_sync_consent_changed_at =
         CASE WHEN $6 <> health_sync_consent THEN $7 ELSE health_sync_consent_changed_at END
     WHERE id = $1 AND deleted_at IS NULL
     RETURNING ${USER_COLUMNS}`,
    [
      userId,
      update.nickname,
      update.positions,
      update.homeRegion,
      update.isFreeAgent,
      update.healthSyncConsent,
      now,
    ],
  );
}
