import { ForbiddenError, RuleViolationError } from '../common';
import type { ActionPermission, ActionRefusal } from './types';

const ROLE_MESSAGES = {
  not_host: 'Only the host can do this.',
  not_manager: 'Only the host or that side’s leader can do this.',
  not_leader: 'Only a team’s leader can apply for it.',
  not_applicant: 'Only the applicant can withdraw.',
  not_invited: 'Only the invited team’s leader can answer.',
  not_participant: 'This is for the players in the match.',
  own_match: 'You’re hosting this match.',
  team_member: 'Your team is already playing in this match.',
  not_general_match: 'Apply to a team match as a team or as a mercenary.',
  not_team_match: 'This isn’t a team match.',
};

const STATE_MESSAGES = {
  match_cancelled: 'This match was cancelled.',
  match_started: 'This match has already started.',
  match_finished: 'This match has finished.',
  match_not_finished: 'Available after the match.',
  match_full: 'This match is full.',
  already_confirmed: 'This match is already confirmed.',
  already_applied: 'You’ve already applied to this match.',
  already_invited: 'This team is already invited.',
  too_many_invitations: 'This match has no invitations left.',
  same_team: 'A team can’t play itself.',
  different_sport: 'That team plays a different sport.',
  applications_closed: 'Applications close 30 minutes before kick-off.',
  applications_paused: 'The host has closed applications.',
  application_declined: 'You can’t apply to this match again.',
  application_changed: 'This application is no longer open.',
  invitation_closed: 'This invitation is no longer open.',
  no_mercenary_slot: 'No mercenary slots are open.',
  slot_required: 'Choose a side and a position.',
  slot_filled: 'That spot is already taken.',
  slot_removed: 'That spot is no longer available.',
  has_opponent: 'This match already has an opponent.',
  no_opponent: 'This match has no opponent.',
  attendance_closed: 'Attendance closes 24 hours after the match.',
  not_approved: 'Available after approval',
  chat_expired: 'The chat closed 7 days after the match.',
  recording_not_open: 'Recording opens 24 hours before kick-off.',
};

/** A refusal, or false where its condition does not hold. */
export type RefusalCheck = ActionRefusal | false;

export function refuseByRole(code: keyof typeof ROLE_MESSAGES): ActionRefusal {
  return { availability: 'hidden', code, message: ROLE_MESSAGES[code] };
}

export function refuseByState(code: keyof typeof STATE_MESSAGES): ActionRefusal {
  return { availability: 'disabled', code, message: STATE_MESSAGES[code] };
}

/** Returns the first refusal in `checks`, or permits the action. */
export function resolvePermission(checks: RefusalCheck[]): ActionPermission {
  return checks.find((check) => check !== false) ?? { availability: 'enabled' };
}

export function assertPermitted(permission: ActionPermission): void {
  if (permission.availability === 'hidden') throw new ForbiddenError(permission.code, permission.message);
  if (permission.availability === 'disabled') {
    throw new RuleViolationError(permission.code, permission.message);
  }
}
