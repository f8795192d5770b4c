import { DomainError, type ErrorBody } from '@nearpost/domain';
import type { Logger } from 'pino';
import { RateLimiterRes } from 'rate-limiter-flexible';
import { ZodError } from 'zod';

import { convertToServerError, HttpError } from '../http/errors';

/** Builds the refusal of a socket request. Logs an error that the request did not cause. */
export function convertToRefusal(logger: Logger, error: unknown): ErrorBody['error'] {
  if (error instanceof DomainError || error instanceof HttpError) {
    return { code: error.code, message: error.message };
  }
  if (error instanceof ZodError) {
    return { code: 'invalid_input', message: error.issues[0]?.message ?? 'Check what you entered.' };
  }
  if (error instanceof RateLimiterRes) {
    return { code: 'rate_limited', message: 'You’re sending too fast. Try again in a minute.' };
  }

  logger.error({ err: error }, 'socket request failed');
  const { code, message } = convertToServerError(error);
  return { code, message };
}
