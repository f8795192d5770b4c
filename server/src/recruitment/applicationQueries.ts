import { NotFoundError, PAGE_SIZE, type TeamApplication, type TeamApplicationStatus } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import { type Database, executeStatement, queryOptionalRow, queryRows } from '../db/query';
import { PAGE_ROW_LIMIT } from '../http/pagination';
import { buildTeamRequestSql } from './requestSql';

const SELECT_APPLICATIONS = buildTeamRequestSql('team_applications', `'application' AS kind`);

type ApplicationRow = TeamApplication & { sequenceNumber: number };
type ApplicationParties = Pick<TeamApplication, 'teamId' | 'userId'>;

export function selectTeamApplication(
  database: Database,
  applicationId: string,
): Promise<TeamApplication | null> {
  return queryOptionalRow(database, `${SELECT_APPLICATIONS} WHERE request.id = $1`, [applicationId]);
}

export async function getTeamApplication(
  database: Database,
  applicationId: string,
): Promise<TeamApplication> {
  const application = await selectTeamApplication(database, applicationId);
  if (!application) throw new NotFoundError('application');
  return application;
}

/** Oldest first. */
export function selectPendingTeamApplications(
  database: Database,
  teamId: string,
  afterSequenceNumber: number | null,
): Promise<ApplicationRow[]> {
  return queryRows(
    database,
    `${SELECT_APPLICATIONS}
     WHERE request.team_id = $1 AND request.status = 'pending' AND request.sequence_number > $2
     ORDER BY request.sequence_number
     LIMIT ${PAGE_ROW_LIMIT}`,
    [teamId, afterSequenceNumber ?? 0],
  );
}

/** Pending applications come first, so that the limit drops the oldest closed ones. */
export function selectUserTeamApplications(database: Database, userId: string): Promise<TeamApplication[]> {
  return queryRows(
    database,
    `${SELECT_APPLICATIONS}
     WHERE request.user_id = $1
     ORDER BY request.status = 'pending' DESC, request.sequence_number DESC
     LIMIT ${PAGE_SIZE}`,
    [userId],
  );
}

/** Returns false when `id` is in use, or the user has a pending application to the team. */
export async function insertTeamApplication(
  client: PoolClient,
  { id, teamId, userId }: ApplicationParties & { id: string },
  now: Date,
): Promise<boolean> {
  const row = await queryOptionalRow(
    client,
    `INSERT INTO team_applications (id, team_id, user_id, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [id, teamId, userId, now],
  );
  return row !== null;
}

export function updatePendingTeamApplication(
  client: PoolClient,
  { teamId, userId }: ApplicationParties,
  status: TeamApplicationStatus,
): Promise<void> {
  const sql = `UPDATE team_applications SET status = $3 WHERE team_id = $1 AND user_id = $2 AND status = 'pending'`;
  return executeStatement(client, sql, [teamId, userId, status]);
}
