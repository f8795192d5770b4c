import type { PoolClient } from 'pg';

import type { ServiceContext } from '../context';
import { consumePoint, createDatabaseLimiter, deleteRateLimitCounts } from '../http/rateLimits';
import { computeDigest } from './digests';

const WINDOW_MINUTES = 15;
/** The number of client addresses that it takes to exhaust the sign-in limit of one email. */
const LOCKOUT_ADDRESS_COUNT = 5;
const LIMIT_MESSAGE = `Too many wrong passwords. Try again in ${WINDOW_MINUTES} minutes.`;

type FailureLimit = { key: string; maxFailureCount: number };

function buildSignInKey(context: ServiceContext, email: string): string {
  return `sign-in:${computeDigest(context, email)}`;
}

function buildReauthenticationKey(userId: string): string {
  return `reauthentication:${userId}`;
}

/** The limit per address comes first, so that the attempts it refuses do not count toward the email's. */
export function buildSignInLimits(
  context: ServiceContext,
  { email, clientAddress }: { email: string; clientAddress: string },
): FailureLimit[] {
  const emailKey = buildSignInKey(context, email);
  const maxFailureCount = context.config.AUTH_RATE_LIMIT_PER_MINUTE;
  return [
    { key: `${emailKey}:${computeDigest(context, clientAddress)}`, maxFailureCount },
    { key: emailKey, maxFailureCount: LOCKOUT_ADDRESS_COUNT * maxFailureCount },
  ];
}

/** Separate from the sign-in limits, so that a caller without a session cannot exhaust it. */
export function buildReauthenticationLimits({ config }: ServiceContext, userId: string): FailureLimit[] {
  return [{ key: buildReauthenticationKey(userId), maxFailureCount: config.AUTH_RATE_LIMIT_PER_MINUTE }];
}

/** Returns the result of `verify`, and counts false as a failure. Throws RateLimitError past one of `limits`. */
export async function verifyWithinLimits(
  { pool }: ServiceContext,
  limits: FailureLimit[],
  verify: () => Promise<boolean>,
): Promise<boolean> {
  const counters = limits.map(({ key, maxFailureCount }) => ({
    key,
    limiter: createDatabaseLimiter(pool, {
      keyPrefix: '',
      points: maxFailureCount,
      duration: WINDOW_MINUTES * 60,
      // The timers of createAuthRateLimit purge the whole table. One more per call would leak.
      clearExpiredByTimeout: false,
    }),
  }));

  // Counting first and refunding a success keeps concurrent attempts within the limit.
  for (const { limiter, key } of counters) await consumePoint(limiter, key, LIMIT_MESSAGE);
  if (!(await verify())) return false;
  for (const { limiter, key } of counters) await limiter.reward(key);
  return true;
}

export async function clearPasswordFailures(
  context: ServiceContext,
  client: PoolClient,
  { userId, email }: { userId: string; email: string },
): Promise<void> {
  await deleteRateLimitCounts(client, buildSignInKey(context, email));
  await deleteRateLimitCounts(client, buildReauthenticationKey(userId));
}
