import { SECOND_MS } from '@nearpost/domain';
import pg from 'pg';
import type { Logger } from 'pino';

const RECONNECT_DELAY_MS = 500;
export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
export const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;
const LISTEN_STATEMENT = 'LISTEN nearpost_events';

type Handlers = {
  onEvent(json: string): Promise<void>;
  /** Events are lost from this call until `isListening` is true again. */
  onInterruption(): void;
};

/** Receives the events of `publish_event` on a connection of its own, and reconnects when it drops. */
export class DatabaseListener {
  isListening = false;
  private client: pg.Client | null = null;
  private timeout: NodeJS.Timeout | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
    private readonly handlers: Handlers,
  ) {}

  /** Resolves after one attempt. A failed attempt schedules the next. */
  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => this.handleFailure(client, error));
    client.on('notification', ({ payload = '' }) => {
      this.handlers
        .onEvent(payload)
        .catch((err: unknown) => this.logger.error({ err }, 'database event failed'));
    });

    await client.connect().then(
      () => this.renewSubscription(client),
      (error: unknown) => this.handleFailure(client, error),
    );
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = null;
    this.isListening = false;
    clearTimeout(this.timeout);
    await client?.end();
  }

  /** Repeating LISTEN changes nothing, but it detects a connection that the network dropped silently. */
  private async renewSubscription(client: pg.Client): Promise<void> {
    try {
      await client.query(LISTEN_STATEMENT);
    } catch (error) {
      this.handleFailure(client, error);
    }
    if (client !== this.client) return;
    this.isListening = true;
    this.timeout = setTimeout(() => void this.renewSubscription(client), HEARTBEAT_INTERVAL_MS);
  }

  private handleFailure(client: pg.Client, err: unknown): void {
    if (client !== this.client) return;
    if (this.isListening) {
      this.logger.warn({ err }, 'database event connection lost');
      this.handlers.onInterruption();
    }
    void this.close();
    this.timeout = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
