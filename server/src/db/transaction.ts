import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

type TransactionBody<Result> = (client: pg.PoolClient) => Promise<Result>;

async function attemptTransaction<Result>(pool: pg.Pool, body: TransactionBody<Result>): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await body(client);
    // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK instead of an error.
    const { command } = await client.query('COMMIT');
    if (command !== 'COMMIT') throw new Error('The transaction rolled back: body caught a database error.');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/**
 * Runs `body` in a READ COMMITTED transaction, and again if PostgreSQL aborts it to resolve a deadlock.
 * `body` must have no effect outside `client`, and must not query `pool`: that can exhaust it.
 */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  body: TransactionBody<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(pool, body);
    } catch (error) {
      const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
