import type { AbuseReport } from '@nearpost/domain';

import { type Database, executeStatement } from '../db/query';

export type ReportedTarget = { reportedUserId: string | null; content: string };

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
