import { buildTeamSummarySql } from '../teams';
import { buildUserSummarySql } from '../users';

/**
 * Builds the SELECT of the columns that applications and offers share, plus `extraColumns`.
 * The table's alias is `request`.
 */
export function buildTeamRequestSql(tableName: 'team_applications' | 'offers', extraColumns: string): string {
  return `
    SELECT request.id, request.sequence_number AS "sequenceNumber", request.status,
           request.team_id AS "teamId", ${buildTeamSummarySql('teams')} AS team, teams.sport,
           request.user_id AS "userId", ${buildUserSummarySql('users')} AS "user",
           request.created_at AS "createdAt", ${extraColumns}
    FROM ${tableName} AS request
    JOIN teams ON teams.id = request.team_id
    JOIN users ON users.id = request.user_id`;
}
