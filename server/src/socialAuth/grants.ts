import { hash, randomBytes } from 'node:crypto';

import type { SocialGrant } from '@nearpost/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { calculatePKCECodeChallenge } from 'openid-client';

import type { ServiceContext } from '../context';
import { HttpError } from '../http/errors';
import { consumeGrant, insertGrant, type VerifiedIdentity } from './queries';

const GRANT_LIFETIME_MINUTES = 2;

/** Returns a single-use code. Another app can intercept it, but cannot redeem it without the PKCE verifier. */
export async function issueGrantCode(
  { pool, clock }: ServiceContext,
  identity: VerifiedIdentity,
  appCodeChallenge: string,
): Promise<string> {
  const code = randomBytes(32).toString('base64url');
  const expiresAt = addMinutes(clock.now(), GRANT_LIFETIME_MINUTES);
  await insertGrant(pool, { ...identity, codeHash: hash('sha256', code), appCodeChallenge }, expiresAt);
  return code;
}

export async function redeemGrant(
  { pool, clock }: ServiceContext,
  { code, codeVerifier }: SocialGrant,
): Promise<VerifiedIdentity> {
  const appCodeChallenge = await calculatePKCECodeChallenge(codeVerifier);
  const identity = await consumeGrant(
    pool,
    { codeHash: hash('sha256', code), appCodeChallenge },
    clock.now(),
  );
  if (!identity) throw new HttpError(400, 'invalid_grant', 'That sign-in has expired. Try again.');
  return identity;
}
