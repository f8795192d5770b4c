import { type Formation, type FormationInput, positionSchema, type UserSummary } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../db/query';
import { buildUserSummarySql } from '../users';

type FormationKey = Pick<Formation, 'matchId' | 'teamId'>;
type StoredFormation = FormationInput & Pick<Formation, 'id' | 'updatedAt'>;

export function selectFormation(
  database: Database,
  { matchId, teamId }: FormationKey,
): Promise<StoredFormation | null> {
  return queryOptionalRow(
    database,
    `SELECT id, preset, updated_at AS "updatedAt",
            ARRAY(SELECT json_build_object('userId', user_id, 'position', position, 'x', x, 'y', y)
                  FROM formation_placements WHERE formation_id = formations.id ORDER BY ordinal) AS placements
     FROM formations WHERE match_id = $1 AND team_id = $2`,
    [matchId, teamId],
  );
}

/** By first position, goalkeepers first, then by nickname. */
export async function selectPlayers(database: Database, userIds: string[]): Promise<UserSummary[]> {
  const rows = await queryRows<{ player: UserSummary }>(
    database,
    `SELECT ${buildUserSummarySql('users')} AS player FROM users
     WHERE id = ANY($1) ORDER BY array_position($2::text[], positions[1]), nickname, id`,
    [userIds, positionSchema.options],
  );
  return rows.map((row) => row.player);
}

export async function replaceFormation(
  client: PoolClient,
  { matchId, teamId, preset, placements }: FormationKey & FormationInput,
  now: Date,
): Promise<void> {
  const { id } = await queryRow<{ id: string }>(
    client,
    `INSERT INTO formations (match_id, team_id, preset, updated_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (match_id, team_id) DO UPDATE SET preset = $3, updated_at = $4
     RETURNING id`,
    [matchId, teamId, preset, now],
  );
  await executeStatement(client, 'DELETE FROM formation_placements WHERE formation_id = $1', [id]);
  await executeStatement(
    client,
    `INSERT INTO formation_placements (formation_id, user_id, position, x, y, ordinal)
     SELECT $1, * FROM ROWS FROM (json_to_recordset($2) AS ("userId" uuid, position text, x float8, y float8))
     WITH ORDINALITY`,
    [id, JSON.stringify(placements)],
  );
}
