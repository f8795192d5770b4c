import { SECOND_MS } from '@nearpost/domain';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig } from 'axios';

import { ApiError, convertToApiError, hasErrorCode, OFFLINE_MESSAGE } from './errors';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** The access token of one session. Both methods fail with `unauthenticated` once that session has ended. */
export type AccessTokenSource = {
  getAccessToken(): string;
  /** Returns a token newer than `rejectedToken`. Concurrent calls share one refresh request. */
  renewAccessToken(rejectedToken: string): Promise<string>;
};

type RequestOptions = Pick<AxiosRequestConfig, 'params' | 'data' | 'headers' | 'signal' | 'timeout'>;

/** Each method resolves with the response body, or rejects with an `ApiError`. */
export type HttpClient = {
  get<Body>(url: string, options?: RequestOptions): Promise<Body>;
  delete<Body = void>(url: string, options?: RequestOptions): Promise<Body>;
  post<Body = void>(url: string, data?: unknown, options?: RequestOptions): Promise<Body>;
  put<Body = void>(url: string, data?: unknown, options?: RequestOptions): Promise<Body>;
  patch<Body = void>(url: string, data?: unknown, options?: RequestOptions): Promise<Body>;
};

export function assertIsOnline(): void {
  if (!onlineManager.isOnline()) throw new ApiError('offline', OFFLINE_MESSAGE);
}

/** Creates a client for one session, or for a guest when `tokenSource` is null. */
export function createHttpClient(baseURL: string, tokenSource: AccessTokenSource | null): HttpClient {
  const instance = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function attemptRequest<Body>(config: AxiosRequestConfig, accessToken?: string): Promise<Body> {
    assertIsOnline();
    const headers = { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` };
    try {
      return (await instance.request<Body>({ ...config, headers })).data;
    } catch (error) {
      throw convertToApiError(error);
    }
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    if (!tokenSource) return attemptRequest(config);

    const accessToken = tokenSource.getAccessToken();
    try {
      return await attemptRequest(config, accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      return attemptRequest(config, await tokenSource.renewAccessToken(accessToken));
    }
  }

  return {
    get: (url, options) => sendRequest({ method: 'GET', url, ...options }),
    delete: (url, options) => sendRequest({ method: 'DELETE', url, ...options }),
    post: (url, data, options) => sendRequest({ method: 'POST', url, data, ...options }),
    put: (url, data, options) => sendRequest({ method: 'PUT', url, data, ...options }),
    patch: (url, data, options) => sendRequest({ method: 'PATCH', url, data, ...options }),
  };
}
