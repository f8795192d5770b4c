import type { RequestHandler } from 'express';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import type { ServiceContext } from '../context';
import { HttpError } from './errors';

const WINDOW_SECONDS = 60;

function createMiddleware(limiter: RateLimiterAbstract): RequestHandler {
  return async (request, response, next) => {
    try {
      await limiter.consume(String(request.ip));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      response.set('Retry-After', String(Math.ceil(rejection.msBeforeNext / 1000)));
      throw new HttpError(429, 'rate_limited', 'Too many attempts. Try again in a minute.');
    }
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
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: 'auth',
      points: config.AUTH_RATE_LIMIT_PER_MINUTE,
      duration: WINDOW_SECONDS,
    }),
  );
}
