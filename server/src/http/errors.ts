import { isDatabaseUnavailable } from '../db/availability';

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Input that passes its schema but fails a check that only the server can make. */
export class InvalidFieldError extends HttpError {
  constructor(fieldPath: string, message: string) {
    super(400, 'invalid_input', message, { [fieldPath]: message });
  }
}

export class UnauthenticatedError extends HttpError {
  constructor() {
    super(401, 'unauthenticated', 'Sign in to continue.');
  }
}

export class RateLimitError extends HttpError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super(429, 'rate_limited', message);
  }
}

/** Describes to the client an error that its request did not cause. */
export function convertToServerError(error: unknown): HttpError {
  return isDatabaseUnavailable(error)
    ? new HttpError(503, 'database_unavailable', 'Nearpost is unavailable right now. Try again in a moment.')
    : new HttpError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}
