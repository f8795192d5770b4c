import { type AbuseReport, normalizeSearchText, PAGE_SIZE } from '@nearpost/domain';

import { type Database, executeStatement, queryOptionalRow, queryRows } from '../db/query';

const REPLACEMENT_TEAM_NAME = 'Unnamed team';

export type OpenAbuseReport = AbuseReport & {
  id: string;
  content: string;
  /** The team's current logo, or else the responsible user's current avatar. */
  imageUrl: string | null;
  createdAt: string;
  reporterId: string | null;
  /** The player, the message's sender or the team's current leader. */
  responsibleUser: { id: string; nickname: string; isSuspended: boolean };
  /** The number of open reports, including those beyond the returned rows. */
  openCount: number;
};

/** Oldest first. */
export function selectOpenAbuseReports(database: Database): Promise<OpenAbuseReport[]> {
  return queryRows(
    database,
    `SELECT r.id, r.target_type AS "targetType", r.target_id AS "targetId", r.content, r.reason, r.details,
            CASE WHEN r.target_type = 'team' THEN t.logo_url ELSE u.avatar_url END AS "imageUrl",
            r.created_at AS "createdAt", r.reporter_id AS "reporterId", count(*) OVER () AS "openCount",
            json_build_object('id', u.id, 'nickname', u.nickname, 'isSuspended', u.suspended_at IS NOT NULL)
              AS "responsibleUser"
     FROM abuse_reports r
     LEFT JOIN teams t ON r.target_type = 'team' AND t.id = r.target_id
     JOIN users u ON u.id = coalesce(r.reported_user_id, t.leader_id)
     WHERE r.resolved_at IS NULL
     ORDER BY r.created_at
     LIMIT ${PAGE_SIZE}`,
  );
}

const LOCK_STATEMENTS = {
  'open report': 'SELECT FROM abuse_reports WHERE id = $1 AND resolved_at IS NULL FOR NO KEY UPDATE',
  message: 'SELECT FROM chat_messages WHERE id = $1 FOR NO KEY UPDATE',
  account: 'SELECT FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
  // Includes disbanded teams, whose names remain in results.
  team: 'SELECT FROM teams WHERE id = $1 FOR NO KEY UPDATE',
};

export type ResourceName = keyof typeof LOCK_STATEMENTS;

/** Returns false when no resource has `id`. */
export async function lockResource(
  database: Database,
  resourceName: ResourceName,
  id: string,
): Promise<boolean> {
  return (await queryOptionalRow(database, LOCK_STATEMENTS[resourceName], [id])) !== null;
}

export function resolveAbuseReport(database: Database, reportId: string, now: Date): Promise<void> {
  return executeStatement(database, 'UPDATE abuse_reports SET resolved_at = $2 WHERE id = $1', [
    reportId,
    now,
  ]);
}

export function updateSuspendedAt(
  database: Database,
  userId: string,
  suspendedAt: Date | null,
): Promise<void> {
  return executeStatement(database, 'UPDATE users SET suspended_at = $2 WHERE id = $1', [
    userId,
    suspendedAt,
  ]);
}

/** Also deletes the notifications that quote the nickname. */
export async function resetNickname(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'UPDATE users SET nickname = DEFAULT WHERE id = $1', [userId]);
  await executeStatement(database, 'DELETE FROM notifications WHERE named_user_id = $1', [userId]);
}

export function resetTeamName(database: Database, teamId: string): Promise<void> {
  return executeStatement(database, 'UPDATE teams SET name = $2, search_text = $3 WHERE id = $1', [
    teamId,
    REPLACEMENT_TEAM_NAME,
    normalizeSearchText(REPLACEMENT_TEAM_NAME),
  ]);
}
