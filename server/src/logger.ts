import { type DestinationStream, type Logger, pino } from 'pino';

/** Omits an error's other properties: PostgreSQL puts row values in `detail`, and body-parser attaches `body`. */
function serializeError(error: Error & { code?: string }): object {
  return { name: error.name, code: error.code, stack: error.stack };
}

export function createLogger(level = 'info', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
