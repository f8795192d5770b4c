import type { PoolClient } from 'pg';

import { type Database, queryOptionalRow, queryRow } from '../db/query';

export type Account = {
  userId: string;
  passwordHash: string | null;
  isSuspended: boolean;
  isDeleted: boolean;
};

const SELECT_ACCOUNT = `
  SELECT id AS "userId", password_hash AS "passwordHash", suspended_at IS NOT NULL AS "isSuspended",
         deleted_at IS NOT NULL AS "isDeleted"
  FROM users`;

export function findAccountByEmail(database: Database, email: string): Promise<Account | null> {
  return queryOptionalRow(database, `${SELECT_ACCOUNT} WHERE email = $1`, [email]);
}

export function getAccount(database: Database, userId: string): Promise<Account> {
  return queryRow(database, `${SELECT_ACCOUNT} WHERE id = $1`, [userId]);
}

/** Serializes the transaction with a sign-in, password change, suspension or deletion of the same account. */
export function lockAccount(client: PoolClient, userId: string): Promise<Account> {
  return queryRow(client, `${SELECT_ACCOUNT} WHERE id = $1 FOR NO KEY UPDATE`, [userId]);
}
