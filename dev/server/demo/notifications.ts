import type { ServiceContext } from '../../../server/src/context';

/** Spreads the notifications that were created since `seedStartTime` over the preceding hours. */
export async function backdateNotifications({ pool }: ServiceContext, seedStartTime: Date): Promise<void> {
  await pool.query(
    `UPDATE notifications SET created_at = created_at - recent.age_rank ^ 2 * interval '35 minutes'
     FROM (
       SELECT id, rank() OVER (PARTITION BY user_id ORDER BY sequence_number DESC) AS age_rank
       FROM notifications WHERE created_at >= $1
     ) AS recent
     WHERE recent.id = notifications.id`,
    [seedStartTime],
  );
  // GET /notifications sorts by sequence_number, which only an insert assigns.
  await pool.query(
    `WITH deleted AS (DELETE FROM notifications RETURNING *)
     INSERT INTO notifications OVERRIDING USER VALUE
     SELECT * FROM deleted ORDER BY created_at, sequence_number`,
  );
}
