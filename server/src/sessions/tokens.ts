import { createHmac, hash, randomBytes } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { errors, jwtVerify, SignJWT } from 'jose';

import type { ServiceContext } from '../context';
import { UnauthenticatedError } from '../http/errors';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

export type Identity = { userId: string; sessionId: string };

export function signAccessToken({ config, clock }: ServiceContext, identity: Identity): Promise<string> {
  return new SignJWT({ sid: identity.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(identity.userId)
    .setIssuedAt(clock.now())
    .setExpirationTime(addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(Buffer.from(config.JWT_SECRET));
}

export async function verifyAccessToken(
  { config, clock }: ServiceContext,
  accessToken: string,
): Promise<Identity> {
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string }>(
      accessToken,
      Buffer.from(config.JWT_SECRET),
      {
        algorithms: ['HS256'],
        requiredClaims: ['sub', 'sid', 'exp'],
        currentDate: clock.now(),
      },
    );
    return { userId: payload.sub, sessionId: payload.sid };
  } catch (error) {
    throw error instanceof errors.JOSEError ? new UnauthenticatedError() : error;
  }
}

export function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The successor is derived rather than random, so that a retried refresh returns the same token. */
export function deriveNextRefreshToken({ config }: ServiceContext, refreshToken: string): string {
  return createHmac('sha256', config.JWT_SECRET).update(`refresh:${refreshToken}`).digest('base64url');
}

export function hashRefreshToken(refreshToken: string): string {
  return hash('sha256', refreshToken);
}
