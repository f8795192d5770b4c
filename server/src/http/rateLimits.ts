import type { RequestHandler } from 'express';
import type { Pool } from 'pg';
import {
  type IRateLimiterPostgresOptions,
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import type { ServiceContext } from '../context';
import { type Database, executeStatement } from '../db/query';
import { RateLimitError } from './errors';

const WINDOW_SECONDS = 60;

/** Creates a limiter whose counts all processes share. */
export function createDatabaseLimiter(
  pool: Pool,
  options: Omit<IRateLimiterPostgresOptions, 'storeClient'>,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    ...options,
  });
}

/** Deletes the count of every key that starts with `keyPrefix`. */
export function deleteRateLimitCounts(database: Database, keyPrefix: string): Promise<void> {
  return executeStatement(database, 'DELETE FROM rate_limits WHERE starts_with(key, $1)', [keyPrefix]);
}

/** Throws a RateLimitError with `message` when `key` has no point left. */
export async function consumePoint(
  limiter: RateLimiterAbstract,
  key: string,
  message: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(message, Math.ceil(rejection.msBeforeNext / 1000));
  }
}

function createMiddleware(limiter: RateLimiterAbstract): RequestHandler {
  return async (request, _response, next) => {
    await consumePoint(limiter, String(request.ip), 'Too many attempts. Try again in a minute.');
    next();
  };
}

/** Counts requests per address in this process. */
export function createApiRateLimit({ config }: ServiceContext): RequestHandler {
  return createMiddleware(
    new RateLimiterMemory({ points: config.API_RATE_LIMIT_PER_MINUTE, duration: WINDOW_SECONDS }),
  );
}

/** Counts requests per address across all processes. For routes that check a guessable secret. */
export function createAuthRateLimit({ config, pool }: ServiceContext): RequestHandler {
  return createMiddleware(
    createDatabaseLimiter(pool, {
      keyPrefix: 'auth',
      points: config.AUTH_RATE_LIMIT_PER_MINUTE,
      duration: WINDOW_SECONDS,
    }),
  );
}
