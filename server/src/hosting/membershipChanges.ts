import { isApplicationActive, isApplicationOpen } from '@nearpost/domain';
import type { PoolClient } from 'pg';

import {
  closeInvitations,
  closeTeamMemberApplications,
  lockMatchState,
  updateApplicant,
  withdrawApplication,
  withdrawPlayerApplications,
} from '../applications';
import { updateTeamMatchesHost } from '../matches';
import { cancelMatch } from './changes';
import { selectTeamMatchIds, selectUserMatchIds } from './queries';

/** Cancels a disbanding team's future home matches and withdraws it from the others. Hold the team's lock. */
export async function removeTeamFromMatches(client: PoolClient, teamId: string, now: Date): Promise<void> {
  for (const matchId of await selectTeamMatchIds(client, teamId, now)) {
    const state = await lockMatchState(client, matchId, now);
    if (state.match.status === 'cancelled') continue;
    if (state.match.homeTeamId === teamId) await cancelMatch(client, state, now);

    await closeInvitations(client, { matchId, teamId }, 'declined');
    const application = state.applications.filter(isApplicationOpen).find((open) => open.teamId === teamId);
    if (application) await withdrawApplication(client, state, application, now);
  }
}

/** Passes a team's home matches and its applications to its new leader. Hold the team's lock. */
export async function transferTeamMatches(
  client: PoolClient,
  { teamId, leaderId }: { teamId: string; leaderId: string },
  now: Date,
): Promise<void> {
  for (const matchId of await selectTeamMatchIds(client, teamId, now)) {
    const state = await lockMatchState(client, matchId, now);
    const application = state.applications.filter(isApplicationOpen).find((open) => open.teamId === teamId);
    if (!application || application.userId === leaderId) continue;

    // A user holds one active application per match, and the new leader may have applied as a mercenary.
    const hasConflict =
      isApplicationActive(application) &&
      state.applications.filter(isApplicationActive).some(({ userId }) => userId === leaderId);
    if (hasConflict) await withdrawApplication(client, state, application, now);
    else await updateApplicant(client, application.id, leaderId);
  }
  await updateTeamMatchesHost(client, teamId, leaderId);
}

/** Ends a new team member's mercenary applications to that team's future matches. Hold the user's lock. */
export async function closeMercenaryApplications(
  client: PoolClient,
  userId: string,
  now: Date,
): Promise<void> {
  for (const matchId of await selectUserMatchIds(client, userId, now)) {
    await closeTeamMemberApplications(client, await lockMatchState(client, matchId, now), now);
  }
}

/**
 * Cancels the future matches that a user hosts and frees their slots, for account deletion or suspension.
 * Hold the user's lock, and pass on their teams first.
 */
export async function removeUserFromMatches(client: PoolClient, userId: string, now: Date): Promise<void> {
  for (const matchId of await selectUserMatchIds(client, userId, now)) {
    const state = await lockMatchState(client, matchId, now);
    if (state.match.status === 'cancelled') continue;
    if (state.match.hostUserId === userId) await cancelMatch(client, state, now);
    else await withdrawPlayerApplications(client, state, userId, now);
  }
}
