import {
  getApplicationDeadline,
  getAttendanceDeadline,
  getMatchChatAccess,
  getParticipantSide,
  getRecordingOpenTime,
  isMatchParticipant,
  isMatchTeamMember,
  listManagedSides,
  type Match,
} from '../matches';
import { type RefusalCheck, refuseByRole, refuseByState, resolvePermission } from './refusals';
import { isApplicationActive, isRejectedByApprover } from './status';
import type { Application, MatchActions, MatchState, MatchViewer } from './types';

function checkNotCancelled(match: Match): RefusalCheck {
  return match.status === 'cancelled' && refuseByState('match_cancelled');
}

function checkNotOver(match: Match): RefusalCheck {
  return checkNotCancelled(match) || (match.status === 'finished' && refuseByState('match_finished'));
}

export function checkUpcoming(match: Match): RefusalCheck {
  return checkNotOver(match) || (match.status === 'in_progress' && refuseByState('match_started'));
}

function checkFinished(match: Match): RefusalCheck {
  return checkNotCancelled(match) || (match.status !== 'finished' && refuseByState('match_not_finished'));
}

function checkTeamMatch(match: Match): RefusalCheck {
  return match.type !== 'team' && refuseByRole('not_team_match');
}

function checkNeedsOpponent(match: Match): RefusalCheck {
  return match.awayTeam !== null && refuseByState('has_opponent');
}

function findActiveApplication({ applications }: MatchState, userId: string): Application | undefined {
  return applications.find(
    (application) => application.userId === userId && isApplicationActive(application),
  );
}

type ApplicantActions = Pick<
  MatchActions,
  'applyAsPlayer' | 'applyAsMercenary' | 'applyAsTeam' | 'answerInvitation' | 'withdraw'
>;

function getApplicantActions(
  state: MatchState,
  { userId, ledTeam }: MatchViewer,
  now: Date,
): ApplicantActions {
  const { match, applications, invitations } = state;
  const hasActiveApplication = findActiveApplication(state, userId) !== undefined;
  const rejections = applications.filter(isRejectedByApprover);
  const isUserRejected = rejections.some(
    (rejection) => rejection.kind !== 'team' && rejection.userId === userId,
  );
  const isTeamRejected = rejections.some((rejection) => rejection.teamId === ledTeam?.id);
  const isInvited = invitations.some(({ teamId, status }) => teamId === ledTeam?.id && status === 'sent');

  const notHostCheck = userId === match.hostUserId && refuseByRole('own_match');
  const acceptingChecks = [
    checkUpcoming(match),
    hasActiveApplication && refuseByState('already_applied'),
    now >= getApplicationDeadline(match) && refuseByState('applications_closed'),
    !match.isAcceptingApplications && refuseByState('applications_paused'),
  ];

  return {
    applyAsPlayer: resolvePermission([
      match.type !== 'general' && refuseByRole('not_general_match'),
      notHostCheck,
      ...acceptingChecks,
      isUserRejected && refuseByState('application_declined'),
      match.openSlotCount === 0 && refuseByState('match_full'),
    ]),
    applyAsMercenary: resolvePermission([
      checkTeamMatch(match),
      notHostCheck,
      isMatchTeamMember(match, userId) && refuseByRole('team_member'),
      ...acceptingChecks,
      isUserRejected && refuseByState('application_declined'),
      match.openSlotCount === 0 && refuseByState('no_mercenary_slot'),
    ]),
    applyAsTeam: resolvePermission([
      checkTeamMatch(match),
      notHostCheck,
      !ledTeam && refuseByRole('not_leader'),
      ...acceptingChecks,
      checkNeedsOpponent(match),
      isTeamRejected && refuseByState('application_declined'),
    ]),
    answerInvitation: resolvePermission([!isInvited && refuseByRole('not_invited'), checkUpcoming(match)]),
    withdraw: resolvePermission([
      !hasActiveApplication && refuseByRole('not_applicant'),
      checkUpcoming(match),
    ]),
  };
}

type ParticipantActions = Pick<MatchActions, 'openChat' | 'openFormation' | 'record'>;

function getParticipantActions(state: MatchState, userId: string, now: Date): ParticipantActions {
  const { match } = state;
  const isParticipant = isMatchParticipant(match, userId);
  const side = getParticipantSide(match, userId);

  return {
    openChat: resolvePermission([
      !isParticipant && !findActiveApplication(state, userId) && refuseByRole('not_participant'),
      !isParticipant && refuseByState('not_approved'),
      getMatchChatAccess(match, userId, now) === 'expired' && refuseByState('chat_expired'),
    ]),
    openFormation: resolvePermission([
      checkTeamMatch(match),
      !side && refuseByRole('not_participant'),
      side === 'away' && !match.awayTeam && refuseByState('no_opponent'),
    ]),
    record: resolvePermission([
      !isParticipant && refuseByRole('not_participant'),
      checkNotOver(match),
      now < getRecordingOpenTime(match) && refuseByState('recording_not_open'),
    ]),
  };
}

export type ManagerActions = Omit<MatchActions, keyof ApplicantActions | keyof ParticipantActions>;

/** The part of `getMatchActions` that depends only on the match. */
export function getManagerActions(match: Match, userId: string, now: Date): ManagerActions {
  const isHost = userId === match.hostUserId;
  const hostCheck = !isHost && refuseByRole('not_host');
  const managerCheck = listManagedSides(match, userId).length === 0 && refuseByRole('not_manager');

  return {
    // Only the host has anything to manage after `startAt`.
    manage: resolvePermission([managerCheck, !isHost && checkUpcoming(match)]),
    manageSlots: resolvePermission([checkTeamMatch(match), managerCheck, checkUpcoming(match)]),
    edit: resolvePermission([hostCheck, checkUpcoming(match)]),
    invite: resolvePermission([
      checkTeamMatch(match),
      hostCheck,
      checkUpcoming(match),
      checkNeedsOpponent(match),
    ]),
    confirm: resolvePermission([
      hostCheck,
      checkUpcoming(match),
      match.status === 'confirmed' && refuseByState('already_confirmed'),
    ]),
    cancel: resolvePermission([hostCheck, checkUpcoming(match)]),
    markAttendance: resolvePermission([
      hostCheck,
      checkFinished(match),
      now >= getAttendanceDeadline(match) && refuseByState('attendance_closed'),
    ]),
    enterScore: resolvePermission([
      checkTeamMatch(match),
      hostCheck,
      checkFinished(match),
      !match.awayTeam && refuseByState('no_opponent'),
    ]),
    hostAgain: resolvePermission([hostCheck]),
  };
}

/** Decides what `viewer` can do and why not. `state` must have been read at `now`. */
export function getMatchActions(state: MatchState, viewer: MatchViewer, now: Date): MatchActions {
  return {
    ...getApplicantActions(state, viewer, now),
    ...getManagerActions(state.match, viewer.userId, now),
    ...getParticipantActions(state, viewer.userId, now),
  };
}
