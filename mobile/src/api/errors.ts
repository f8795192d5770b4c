import { DomainError, type ErrorBody } from '@nearpost/domain';
import { AxiosError, isAxiosError } from 'axios';

export const OFFLINE_MESSAGE = "You're offline";

/** A failed request. `message` is written for players. */
export class ApiError extends Error {
  constructor(
    /** The server's error code, or `offline`, `timeout` or `unauthenticated` from the client. */
    readonly code: string,
    message: string,
    /** Null when no response arrived. */
    readonly status: number | null = null,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | null>(error) || error.code === AxiosError.ERR_CANCELED) return error;
  if (error.code === AxiosError.ETIMEDOUT) {
    return new ApiError('timeout', 'This is taking too long. Try again.');
  }
  if (!error.response) return new ApiError('offline', OFFLINE_MESSAGE);

  const { status, data } = error.response;
  if (!data?.error) {
    return new ApiError('unavailable', 'Nearpost isn’t available right now. Try again.', status);
  }
  return new ApiError(data.error.code, data.error.message, status, data.error.fields);
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

/** The one mapping from an error to the text that a player sees. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof DomainError
    ? error.message
    : 'Something went wrong. Try again.';
}
