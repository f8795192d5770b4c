import {
  applyApplicationDeadlines,
  applyInvitationDeadline,
  type Match,
  type MatchState,
  type MatchViewer,
  type Sport,
  type Team,
} from '@nearpost/domain';
import type { PoolClient } from 'pg';

import type { Database } from '../db/query';
import { getMatch, lockMatch } from '../matches';
import { getTeam, lockTeamForShare, selectUserTeamId } from '../teams';
import { selectMatchInvitations } from './invitationQueries';
import { selectMatchApplications } from './queries';

async function buildMatchState(database: Database, match: Match, now: Date): Promise<MatchState> {
  const applications = await selectMatchApplications(database, match.id);
  const invitations = match.type === 'team' ? await selectMatchInvitations(database, match.id) : [];
  return {
    match,
    applications: applications.map((application) => applyApplicationDeadlines(application, match, now)),
    invitations: invitations.map((invitation) => applyInvitationDeadline(invitation, match, now)),
  };
}

export async function getMatchState(database: Database, matchId: string, now: Date): Promise<MatchState> {
  return buildMatchState(database, await getMatch(database, matchId, now), now);
}

export async function lockMatchState(client: PoolClient, matchId: string, now: Date): Promise<MatchState> {
  return buildMatchState(client, await lockMatch(client, matchId, now), now);
}

function buildViewer(userId: string, team: Team | null): MatchViewer {
  const ledTeam = team?.leaderId === userId ? { id: team.id, name: team.name, logoUrl: team.logoUrl } : null;
  return { userId, ledTeam };
}

export async function getViewer(database: Database, userId: string, sport: Sport): Promise<MatchViewer> {
  const teamId = await selectUserTeamId(database, userId, sport);
  return buildViewer(userId, teamId ? await getTeam(database, teamId) : null);
}

/** Also delays a leader change or the disbanding of the user's team until the transaction ends. */
export async function lockViewerTeam(client: PoolClient, userId: string, sport: Sport): Promise<MatchViewer> {
  const teamId = await selectUserTeamId(client, userId, sport);
  return buildViewer(userId, teamId ? await lockTeamForShare(client, teamId) : null);
}
