import {
  type Application,
  applyApplicationDeadlines,
  findUserApplication,
  getApproverId,
  getMatchActions,
  getParticipantSide,
  isApplicationApproved,
  isApplicationPending,
  isRejectedByApprover,
  type Match,
  type MatchDetail,
  type MatchInvitation,
  type MatchState,
  type MatchViewer,
  PAGE_SIZE,
  type TeamSide,
} from '@nearpost/domain';

import type { Database } from '../db/query';
import { selectTeamMatchRecord } from '../matches';
import { getMatchState, getViewer } from './matchState';
import { selectApplicationDetails } from './queries';

/** Keeps the oldest pending applications and the newest rejections. More appear as those are decided. */
function listManagedApplications({ match, applications }: MatchState, userId: string): Application[] {
  const ownApplications = applications.filter((application) => getApproverId(match, application) === userId);
  // The host marks attendance for both sides.
  const approved = (userId === match.hostUserId ? applications : ownApplications).filter(
    isApplicationApproved,
  );
  return [
    ...approved,
    ...ownApplications.filter(isApplicationPending).slice(-PAGE_SIZE),
    ...ownApplications.filter(isRejectedByApprover).slice(0, PAGE_SIZE),
  ];
}

function listVisibleInvitations({ match, invitations }: MatchState, viewer: MatchViewer): MatchInvitation[] {
  return invitations
    .filter((invitation) => invitation === invitations.find(({ teamId }) => teamId === invitation.teamId))
    .filter(({ teamId }) => viewer.userId === match.hostUserId || teamId === viewer.ledTeam?.id);
}

async function getOpponent(
  database: Database,
  match: Match,
  viewerSide: TeamSide,
): Promise<MatchDetail['opponent']> {
  const team = viewerSide === 'home' ? match.awayTeam : match.homeTeam;
  return team && { team, record: await selectTeamMatchRecord(database, team.id) };
}

export async function getMatchDetail(
  database: Database,
  userId: string,
  matchId: string,
  now: Date,
): Promise<MatchDetail> {
  const state = await getMatchState(database, matchId, now);
  const { match } = state;
  const viewer = await getViewer(database, userId, match.sport);
  const managedIds = listManagedApplications(state, userId).map((application) => application.id);
  const applications = await selectApplicationDetails(database, managedIds, now);
  const actions = getMatchActions(state, viewer, now);
  const isInvited = actions.answerInvitation.availability === 'enabled';
  const viewerSide = isInvited ? 'away' : getParticipantSide(match, userId);

  return {
    ...match,
    viewer,
    actions,
    myApplication: findUserApplication(state.applications, userId),
    applications: applications.map((application) => applyApplicationDeadlines(application, match, now)),
    invitations: listVisibleInvitations(state, viewer),
    opponent: viewerSide && (await getOpponent(database, match, viewerSide)),
  };
}
