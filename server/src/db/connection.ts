import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 10_000;

async function openConnection(connectionString: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    // An 'error' event without a listener ends the process. The interrupted query reports the error.
    client.on('error', () => undefined);
    await client.connect();
    return client;
  } catch (cause) {
    // When a host has several addresses, Node.js throws an AggregateError with a code and no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to DATABASE_URL: ${message || code}`, { cause });
  }
}

/** Runs `body` on a connection of its own, without the pool's query timeout. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  body: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await openConnection(databaseUrl);
  try {
    return await body(client);
  } finally {
    await client.end();
  }
}
