import type { AuthorizationRequest } from '../context';
import { type Database, executeStatement, queryOptionalRow } from '../db/query';

export type PendingAuthorization = Omit<AuthorizationRequest, 'callbackUrl'> & { appCodeChallenge: string };

export type VerifiedIdentity = { issuer: string; subject: string; email: string };

type GrantKey = { codeHash: string; appCodeChallenge: string };

export function insertAuthorization(
  database: Database,
  { state, nonce, codeVerifier, appRedirectUri, appCodeChallenge }: PendingAuthorization,
  expiresAt: Date,
): Promise<void> {
  return executeStatement(
    database,
    `INSERT INTO social_authorizations (state, nonce, code_verifier, app_redirect_uri, app_code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [state, nonce, codeVerifier, appRedirectUri, appCodeChallenge, expiresAt],
  );
}

/** Deletes and returns the unexpired authorization with `state`. */
export function consumeAuthorization(
  database: Database,
  state: string,
  now: Date,
): Promise<PendingAuthorization | null> {
  return queryOptionalRow(
    database,
    `DELETE FROM social_authorizations WHERE state = $1 AND expires_at > $2
     RETURNING state, nonce, code_verifier AS "codeVerifier", app_redirect_uri AS "appRedirectUri",
               app_code_challenge AS "appCodeChallenge"`,
    [state, now],
  );
}

export function insertGrant(
  database: Database,
  { codeHash, appCodeChallenge, issuer, subject, email }: GrantKey & VerifiedIdentity,
  expiresAt: Date,
): Promise<void> {
  return executeStatement(
    database,
    `INSERT INTO social_grants (code_hash, app_code_challenge, issuer, subject, email, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [codeHash, appCodeChallenge, issuer, subject, email, expiresAt],
  );
}

/** Deletes the unexpired grant that matches both values, and returns its identity. */
export function consumeGrant(
  database: Database,
  { codeHash, appCodeChallenge }: GrantKey,
  now: Date,
): Promise<VerifiedIdentity | null> {
  return queryOptionalRow(
    database,
    `DELETE FROM social_grants WHERE code_hash = $1 AND app_code_challenge = $2 AND expires_at > $3
     RETURNING issuer, subject, email`,
    [codeHash, appCodeChallenge, now],
  );
}

export function deleteSocialGrants(database: Database, email: string): Promise<void> {
  return executeStatement(database, 'DELETE FROM social_grants WHERE email = $1', [email]);
}

export async function findIdentityUserId(
  database: Database,
  { issuer, subject }: VerifiedIdentity,
): Promise<string | null> {
  const row = await queryOptionalRow<{ userId: string }>(
    database,
    'SELECT user_id AS "userId" FROM social_identities WHERE issuer = $1 AND subject = $2',
    [issuer, subject],
  );
  return row?.userId ?? null;
}

export function insertIdentity(
  database: Database,
  { issuer, subject }: VerifiedIdentity,
  userId: string,
): Promise<void> {
  const sql = 'INSERT INTO social_identities (issuer, subject, user_id) VALUES ($1, $2, $3)';
  return executeStatement(database, sql, [issuer, subject, userId]);
}

export async function deleteExpiredSignIns(database: Database, now: Date): Promise<void> {
  await executeStatement(database, 'DELETE FROM social_authorizations WHERE expires_at <= $1', [now]);
  await executeStatement(database, 'DELETE FROM social_grants WHERE expires_at <= $1', [now]);
}
