import { IdInUseError, type Slot, type SlotInput } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { executeStatement, queryRows } from '../db/query';

export async function insertSlots(
  client: PoolClient,
  matchId: string,
  slots: (SlotInput & { id?: string })[],
): Promise<void> {
  const rows = await queryRows(
    client,
    `INSERT INTO slots (id, match_id, side, position)
     SELECT coalesce(id, gen_random_uuid()), $1, side, position
     FROM json_to_recordset($2) AS new_slots (id uuid, side text, position text)
     ON CONFLICT (id) DO NOTHING
     RETURNING id`,
    [matchId, JSON.stringify(slots)],
  );
  if (rows.length < slots.length) throw new IdInUseError();
}

export function deleteSlots(client: PoolClient, slots: Slot[]): Promise<void> {
  return executeStatement(client, 'DELETE FROM slots WHERE id = ANY($1)', [slots.map((slot) => slot.id)]);
}

export function fillSlot(client: PoolClient, slotId: string, userId: string): Promise<void> {
  return executeStatement(client, 'UPDATE slots SET filled_by = $2 WHERE id = $1', [slotId, userId]);
}

export function clearSlot(client: PoolClient, matchId: string, userId: string): Promise<void> {
  const sql = 'UPDATE slots SET filled_by = NULL WHERE match_id = $1 AND filled_by = $2';
  return executeStatement(client, sql, [matchId, userId]);
}
