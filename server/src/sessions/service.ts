import type { SessionTokens } from '@nearpost/domain';
import { addDays } from 'date-fns/addDays';
import type { PoolClient } from 'pg';

import type { ServiceContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { UnauthenticatedError } from '../http/errors';
import {
  advanceSession,
  deleteExpiredSessions,
  deleteSessionByTokenHash,
  insertRefreshToken,
  insertSession,
  lockSessionByTokenHash,
} from './queries';
import { deriveNextRefreshToken, generateRefreshToken, hashRefreshToken, signAccessToken } from './tokens';

const SESSION_IDLE_DAYS = 60;

function getExpiryTime({ clock }: ServiceContext): Date {
  return addDays(clock.now(), SESSION_IDLE_DAYS);
}

export async function startSession(
  context: ServiceContext,
  client: PoolClient,
  userId: string,
): Promise<SessionTokens> {
  const refreshToken = generateRefreshToken();
  const sessionId = await insertSession(client, userId, getExpiryTime(context));
  await insertRefreshToken(client, { sessionId, tokenHash: hashRefreshToken(refreshToken), generation: 0 });
  return { accessToken: await signAccessToken(context, { userId, sessionId }), refreshToken };
}

/**
 * Rotates `refreshToken`. A token stays valid until its successor is used, so a client that lost the
 * response can retry. Any older token must have been copied, and presenting it ends the session.
 */
export async function refreshSession(context: ServiceContext, refreshToken: string): Promise<SessionTokens> {
  const tokenHash = hashRefreshToken(refreshToken);
  const nextRefreshToken = deriveNextRefreshToken(context, refreshToken);

  const identity = await runInTransaction(context.pool, async (client) => {
    const session = await lockSessionByTokenHash(client, tokenHash, context.clock.now());
    if (!session) return null;

    const generation = session.tokenGeneration + 1;
    if (generation < session.sessionGeneration) {
      await deleteSessionByTokenHash(client, tokenHash);
      return null;
    }
    const { sessionId } = session;
    await insertRefreshToken(client, {
      sessionId,
      tokenHash: hashRefreshToken(nextRefreshToken),
      generation,
    });
    await advanceSession(client, sessionId, generation, getExpiryTime(context));
    return session;
  });
  if (!identity) throw new UnauthenticatedError();

  return { accessToken: await signAccessToken(context, identity), refreshToken: nextRefreshToken };
}

export function endSession({ pool }: ServiceContext, refreshToken: string): Promise<void> {
  return deleteSessionByTokenHash(pool, hashRefreshToken(refreshToken));
}

export function purgeExpiredSessions({ pool, clock }: ServiceContext): Promise<void> {
  return deleteExpiredSessions(pool, clock.now());
}
