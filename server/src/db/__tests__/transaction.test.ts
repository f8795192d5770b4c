import { afterAll, describe, expect, it, vi } from 'vitest';

import { createUnmigratedDatabase } from '../../../testing/testDatabase';
import { createLogger } from '../../logger';
import { createPool } from '../pool';
import { runInTransaction } from '../transaction';

const RAISE_DEADLOCK = 'DO $$ BEGIN RAISE deadlock_detected; END $$';

const database = await createUnmigratedDatabase();
const pool = createPool(database.url, createLogger('silent'));
afterAll(async () => {
  await pool.end();
  await database.drop();
});

describe('runInTransaction', () => {
  it('rejects when its body catches the error that aborted the transaction', async () => {
    const transaction = runInTransaction(pool, (client) =>
      client.query('SELECT 1 / 0').catch(() => undefined),
    );

    await expect(transaction).rejects.toThrow('rolled back');
  });

  it('returns the result of the attempt that follows a deadlock', async () => {
    const body = vi
      .fn()
      .mockImplementationOnce((client) => client.query(RAISE_DEADLOCK))
      .mockImplementationOnce((client) => client.query('SELECT 2 AS attempt'));

    await expect(runInTransaction(pool, body)).resolves.toMatchObject({ rows: [{ attempt: 2 }] });
  });

  it('rejects after three deadlocks', async () => {
    const body = vi.fn((client) => client.query(RAISE_DEADLOCK));

    await expect(runInTransaction(pool, body)).rejects.toMatchObject({ code: '40P01' });
    expect(body).toHaveBeenCalledTimes(3);
  });

  it('does not retry after another database error', async () => {
    const body = vi.fn((client) => client.query('SELECT 1 / 0'));

    await expect(runInTransaction(pool, body)).rejects.toMatchObject({ code: '22012' });
    expect(body).toHaveBeenCalledOnce();
  });
});
