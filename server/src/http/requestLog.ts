import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs one line per response. Headers, query and body are omitted: they hold tokens and personal data. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const startMs = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
