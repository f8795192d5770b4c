import { type ErrorBody, ForbiddenError, NotFoundError, RuleViolationError } from '@nearpost/domain';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';

import { convertToServerError, HttpError, RateLimitError } from './errors';

function convertValidationError({ issues }: ZodError): HttpError {
  const fields: Record<string, string> = {};
  // An array of invalid elements yields one issue each; the first few describe the problem.
  for (const issue of issues.slice(0, 20)) fields[issue.path.join('.')] ??= issue.message;
  return new HttpError(400, 'invalid_input', issues[0]?.message ?? 'Check what you entered.', fields);
}

/** Returns null for an error that the request did not cause. */
function convertToClientError(error: unknown): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) return convertValidationError(error);
  if (error instanceof ForbiddenError) return new HttpError(403, error.code, error.message);
  if (error instanceof NotFoundError) return new HttpError(404, error.code, error.message);
  if (error instanceof RuleViolationError) return new HttpError(409, error.code, error.message);

  // Express and body-parser set `status` on the errors that a malformed request causes.
  const status = error instanceof Error && 'status' in error ? error.status : null;
  if (status === 413) return new HttpError(413, 'too_large', 'That is too large to send.');
  if (status === 400 || status === 415) {
    return new HttpError(400, 'malformed_request', 'The request could not be read.');
  }
  return null;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, fields } = convertToClientError(error) ?? convertToServerError(error);
    if (status >= 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'request failed');
    }
    if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSeconds));
    response.status(status).json({ error: { code, message, fields } } satisfies ErrorBody);
  };
}
