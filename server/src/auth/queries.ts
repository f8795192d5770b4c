import { type Database, queryOptionalRow } from '../db/query';

export type Account = { userId: string; passwordHash: string | null; isSuspended: boolean };

export function findAccountByEmail(database: Database, email: string): Promise<Account | null> {
  return queryOptionalRow(
    database,
    `SELECT id AS "userId", password_hash AS "passwordHash", suspended_at IS NOT NULL AS "isSuspended"
     FROM users WHERE email = $1`,
    [email],
  );
}
