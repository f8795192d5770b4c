import { type ErrorBody, SECOND_MS } from '@nearpost/domain';
import { io } from 'socket.io-client';

import { hasErrorCode } from '@/api/errors';
import type { AccessTokenSource } from '@/api/httpClient';
import type { AppSocket, PushGateway, Services } from '@/services';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/**
 * The socket of one session. Socket.IO reconnects by itself after a network failure, but not after the
 * server refuses or ends the connection. This class does that, and renews a refused token first.
 */
export class RealtimeConnection {
  readonly socket: AppSocket;
  readonly pushGateway: PushGateway;
  private isOpen = false;
  private accessToken = '';
  private isTokenRefused = false;
  private failureCount = 0;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    { apiUrl, createPushGateway }: Pick<Services, 'apiUrl' | 'createPushGateway'>,
    private readonly tokenSource: AccessTokenSource,
  ) {
    this.socket = io(apiUrl, {
      autoConnect: false,
      forceNew: true,
      // HTTP long-polling would need every request to reach the same server process.
      transports: ['websocket'],
      reconnectionDelay: MIN_RETRY_DELAY_MS,
      reconnectionDelayMax: MAX_RETRY_DELAY_MS,
      auth: (sendAuth) => sendAuth({ token: this.accessToken }),
    });
    this.pushGateway = createPushGateway(this.socket);

    this.socket.on('connect', () => {
      this.failureCount = 0;
      this.pushGateway.register(this.accessToken);
    });
    this.socket.on('connect_error', (error: Error & { data?: ErrorBody['error'] }) => {
      this.isTokenRefused = error.data?.code === 'unauthenticated';
      this.scheduleRetry();
    });
    this.socket.on('disconnect', () => this.scheduleRetry());
  }

  /** Connects now, even if a retry is scheduled for later. */
  open(): void {
    if (this.socket.connected) return;
    this.close();
    this.isOpen = true;
    void this.connectSocket();
  }

  close(): void {
    this.isOpen = false;
    clearTimeout(this.retryTimeout);
    this.socket.disconnect();
  }

  private async connectSocket(): Promise<void> {
    try {
      this.accessToken = this.isTokenRefused
        ? await this.tokenSource.renewAccessToken(this.accessToken)
        : this.tokenSource.getAccessToken();
      this.isTokenRefused = false;
      if (this.isOpen && !this.socket.active) this.socket.connect();
    } catch (error) {
      const hasSessionEnded = hasErrorCode(error, 'unauthenticated');
      if (!hasSessionEnded) this.scheduleRetry();
    }
  }

  private scheduleRetry(): void {
    // An active socket is one that Socket.IO is already reconnecting.
    if (!this.isOpen || this.socket.active) return;
    clearTimeout(this.retryTimeout);
    this.retryTimeout = setTimeout(() => void this.connectSocket(), getRetryDelayMs(this.failureCount));
    this.failureCount += 1;
  }
}
