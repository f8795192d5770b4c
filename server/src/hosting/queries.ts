import { type Database, queryRows } from '../db/query';

/** Ordered by id, so that concurrent transactions lock the matches in the same order. */
async function selectUnstartedMatchIds(
  database: Database,
  idsSql: string,
  ownerId: string,
  now: Date,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM matches WHERE id IN (${idsSql}) AND start_at > $2 AND cancelled_at IS NULL ORDER BY id`,
    [ownerId, now],
  );
  return rows.map((row) => row.id);
}

/** The future matches that the team hosts, has applied to or is invited to. An opponent has an application. */
export function selectTeamMatchIds(database: Database, teamId: string, now: Date): Promise<string[]> {
  const idsSql = `
    SELECT id FROM matches WHERE home_team_id = $1 AND start_at > $2
    UNION SELECT match_id FROM applications WHERE team_id = $1 AND match_start_at > $2
    UNION SELECT match_id FROM match_invitations WHERE team_id = $1 AND status = 'sent'`;
  return selectUnstartedMatchIds(database, idsSql, teamId, now);
}

/** The future matches that the user hosts or has applied to. */
export function selectUserMatchIds(database: Database, userId: string, now: Date): Promise<string[]> {
  const idsSql = `
    SELECT id FROM matches WHERE host_user_id = $1 AND start_at > $2
    UNION SELECT match_id FROM applications WHERE user_id = $1 AND match_start_at > $2`;
  return selectUnstartedMatchIds(database, idsSql, userId, now);
}
