import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { startDatabaseProxy } from '../../../testing/databaseProxy';
import { createUnmigratedDatabase } from '../../../testing/testDatabase';
import { createLogger } from '../../logger';
import { isDatabaseUnavailable } from '../availability';
import { createPool, QUERY_TIMEOUT_MS } from '../pool';
import { runInTransaction } from '../transaction';

const database = await createUnmigratedDatabase();
afterAll(database.drop);

async function createProxiedPool() {
  const proxy = await startDatabaseProxy(database.url);
  const pool = createPool(proxy.url, createLogger('silent'));
  onTestFinished(async () => {
    proxy.stop();
    await pool.end();
  });
  return { pool, proxy };
}

/** Returns the pool, and the error of a query whose connection stopped carrying data. */
async function timeOutQuery() {
  const { pool, proxy } = await createProxiedPool();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  await pool.query('SELECT 1');
  proxy.stallConnections();

  const pendingError = pool.query('SELECT 1').catch((error) => error);
  await vi.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);
  return { pool, error: await pendingError };
}

describe('isDatabaseUnavailable', () => {
  it('is true for a refused connection', async () => {
    const { pool, proxy } = await createProxiedPool();
    proxy.stop();

    await expect(pool.query('SELECT 1')).rejects.toSatisfy(isDatabaseUnavailable);
  });

  it('is true for a terminated backend', async () => {
    const { pool } = await createProxiedPool();

    await expect(pool.query('SELECT pg_terminate_backend(pg_backend_pid())')).rejects.toSatisfy(
      isDatabaseUnavailable,
    );
  });

  it('is true for a connection that closes between two statements of a transaction', async () => {
    const { pool, proxy } = await createProxiedPool();

    const transaction = runInTransaction(pool, async (client) => {
      proxy.startOutage();
      await new Promise((resolve) => client.once('end', resolve));
    });

    await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
  });

  it('is true for a query timeout', async () => {
    const { error } = await timeOutQuery();

    expect(isDatabaseUnavailable(error)).toBe(true);
  });

  it('is false for an invalid statement', async () => {
    const { pool } = await createProxiedPool();

    await expect(pool.query('SELECT 1 / 0')).rejects.not.toSatisfy(isDatabaseUnavailable);
  });
});

describe('createPool', () => {
  it('replaces a connection that timed out', async () => {
    const { pool } = await timeOutQuery();

    expect((await pool.query('SELECT 1')).rowCount).toBe(1);
  });

  it('sets idle_in_transaction_session_timeout', async () => {
    const { pool } = await createProxiedPool();

    const { rows } = await pool.query('SHOW idle_in_transaction_session_timeout');

    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
  });
});
