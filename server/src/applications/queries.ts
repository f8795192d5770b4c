import {
  type Application,
  type ApplicationDetail,
  NotFoundError,
  type RejectionReason,
  type Slot,
} from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOptionalRow, queryRow, queryRows } from '../db/query';
import { buildTeamLookupSql } from '../matches';
import { buildUserSummarySql } from '../users';
import { buildAttendanceCountsSql } from './attendanceQueries';

const APPLICATION_COLUMNS = `
  applications.id, match_id AS "matchId", user_id AS "userId", kind, team_id AS "teamId", slot_id AS "slotId",
  side, position, status, rejection_reason AS "rejectionReason", applications.created_at AS "createdAt"`;

type StatusChange =
  | { status: 'rejected'; rejectionReason: RejectionReason }
  | { status: Exclude<Application['status'], 'rejected'>; rejectionReason?: never };

export function selectApplication(database: Database, applicationId: string): Promise<Application | null> {
  return queryOptionalRow(database, `SELECT ${APPLICATION_COLUMNS} FROM applications WHERE id = $1`, [
    applicationId,
  ]);
}

export async function getApplication(database: Database, applicationId: string): Promise<Application> {
  const application = await selectApplication(database, applicationId);
  if (!application) throw new NotFoundError('application');
  return application;
}

/** Newest first. */
export function selectMatchApplications(database: Database, matchId: string): Promise<Application[]> {
  return queryRows(
    database,
    `SELECT ${APPLICATION_COLUMNS} FROM applications WHERE match_id = $1 ORDER BY sequence_number DESC`,
    [matchId],
  );
}

/** Newest first. */
export function selectUserApplications(
  database: Database,
  userId: string,
  matchIds: string[],
): Promise<Application[]> {
  return queryRows(
    database,
    `SELECT ${APPLICATION_COLUMNS} FROM applications
     WHERE user_id = $1 AND match_id = ANY($2) ORDER BY sequence_number DESC`,
    [userId, matchIds],
  );
}

/** Oldest first. */
export function selectApplicationDetails(
  database: Database,
  applicationIds: string[],
  now: Date,
): Promise<ApplicationDetail[]> {
  return queryRows(
    database,
    `SELECT ${APPLICATION_COLUMNS}, ${buildTeamLookupSql('applications.team_id')} AS team,
            ${buildUserSummarySql('users')}::jsonb || to_jsonb(attendance) AS user
     FROM applications
     JOIN users ON users.id = applications.user_id
     CROSS JOIN LATERAL (${buildAttendanceCountsSql('users.id')}) AS attendance
     WHERE applications.id = ANY($1)
     ORDER BY sequence_number`,
    [applicationIds, now],
  );
}

/** Oldest first. */
export function selectPendingApplications(database: Database, matchIds: string[]): Promise<Application[]> {
  return queryRows(
    database,
    `SELECT ${APPLICATION_COLUMNS} FROM applications
     WHERE match_id = ANY($1) AND status = 'pending' ORDER BY sequence_number`,
    [matchIds],
  );
}

type NewApplicationRow = Pick<Application, 'matchId' | 'userId' | 'kind'> & {
  id?: string;
  teamId?: string;
  slot?: Slot;
};

export function insertApplication(
  client: PoolClient,
  row: NewApplicationRow,
  now: Date,
): Promise<Application> {
  const { id, matchId, userId, kind, teamId, slot } = row;
  const side = kind === 'team' ? 'away' : (slot?.side ?? 'none');
  return queryRow(
    client,
    `INSERT INTO applications (id, match_id, match_start_at, user_id, kind, team_id, slot_id, side, position,
                               status, created_at)
     SELECT coalesce($1, gen_random_uuid()), id, start_at, $3, $4, $5, $6, $7, $8, 'pending', $9
     FROM matches WHERE id = $2
     RETURNING ${APPLICATION_COLUMNS}`,
    [id, matchId, userId, kind, teamId, slot?.id, side, slot?.position, now],
  );
}

export function updateApplicationStatuses(
  client: PoolClient,
  applications: Application[],
  change: StatusChange,
): Promise<void> {
  return executeStatement(
    client,
    'UPDATE applications SET status = $2, rejection_reason = $3 WHERE id = ANY($1)',
    [applications.map((application) => application.id), change.status, change.rejectionReason],
  );
}

export function updateApplicationSlot(client: PoolClient, applicationId: string, slot: Slot): Promise<void> {
  const sql = 'UPDATE applications SET slot_id = $2, position = $3 WHERE id = $1';
  return executeStatement(client, sql, [applicationId, slot.id, slot.position]);
}

export function updateApplicant(client: PoolClient, applicationId: string, userId: string): Promise<void> {
  return executeStatement(client, 'UPDATE applications SET user_id = $2 WHERE id = $1', [
    applicationId,
    userId,
  ]);
}
