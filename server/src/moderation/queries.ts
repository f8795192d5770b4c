import { type AbuseReport, PAGE_SIZE } from '@nearpost/domain';

import { type Database, executeStatement, queryOptionalRow, queryRows } from '../db/query';

export type ReportedTarget = { reportedUserId: string | null; content: string };

export type OpenAbuseReport = AbuseReport & {
  id: string;
  content: string;
  createdAt: string;
  reporterId: string | null;
  /** The player, the message's sender or the team's current leader. */
  responsibleUser: { id: string; nickname: string; isSuspended: boolean };
  /** The number of open reports, including those beyond the returned rows. */
  openCount: number;
};

/** Ignores a report equal to an open one of the same reporter, so a retry stores no duplicate. */
export function insertAbuseReport(
  database: Database,
  report: AbuseReport & ReportedTarget & { reporterId: string },
  now: Date,
): Promise<void> {
  const { reporterId, targetType, targetId, reportedUserId, content, reason, details } = report;
  return executeStatement(
    database,
    `INSERT INTO abuse_reports
       (reporter_id, target_type, target_id, reported_user_id, content, reason, details, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT DO NOTHING`,
    [reporterId, targetType, targetId, reportedUserId, content, reason, details, now],
  );
}

/** Oldest first. */
export function selectOpenAbuseReports(database: Database): Promise<OpenAbuseReport[]> {
  return queryRows(
    database,
    `SELECT r.id, r.target_type AS "targetType", r.target_id AS "targetId", r.content, r.reason, r.details,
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

/** Returns false when no open report has `reportId`. */
export async function resolveAbuseReport(database: Database, reportId: string, now: Date): Promise<boolean> {
  const sql = 'UPDATE abuse_reports SET resolved_at = $2 WHERE id = $1 AND resolved_at IS NULL RETURNING 1';
  return (await queryOptionalRow(database, sql, [reportId, now])) !== null;
}

/** Returns false when no account has `userId`. */
export async function updateSuspendedAt(
  database: Database,
  userId: string,
  suspendedAt: Date | null,
): Promise<boolean> {
  const sql = 'UPDATE users SET suspended_at = $2 WHERE id = $1 AND deleted_at IS NULL RETURNING 1';
  return (await queryOptionalRow(database, sql, [userId, suspendedAt])) !== null;
}
