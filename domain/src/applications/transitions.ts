import { RuleViolationError } from '../common';
import { getSideManagerId, type Match, type Slot } from '../matches';
import { checkUpcoming, getManagerActions, getMatchActions } from './actions';
import { type RefusalCheck, refuseByRole, refuseByState, resolvePermission } from './refusals';
import type { ApplicationKind, ApplicationUpdate, NewApplication } from './schemas';
import { isApplicationActive, isApplicationApproved, isRejectedByApprover } from './status';
import type {
  ActionPermission,
  ActionRefusal,
  Application,
  MatchAction,
  MatchState,
  MatchViewer,
} from './types';

const APPLY_ACTIONS: Record<ApplicationKind, MatchAction> = {
  general: 'applyAsPlayer',
  mercenary: 'applyAsMercenary',
  team: 'applyAsTeam',
};

export function getApproverId(
  match: Pick<Match, 'hostUserId' | 'awayLeaderId'>,
  { kind, side }: Pick<Application, 'kind' | 'side'>,
): string {
  return kind === 'team' ? match.hostUserId : getSideManagerId(match, side);
}

/** Returns the empty slot that approving a player's application would fill. */
export function findSlotForApplication(match: Match, application: Application): Slot | undefined {
  const emptySlots = match.slots.filter((slot) => !slot.filledBy && slot.side === application.side);
  if (!application.position) return emptySlots.find((slot) => slot.position === 'ANY') ?? emptySlots[0];
  return (
    emptySlots.find((slot) => slot.id === application.slotId) ??
    emptySlots.find((slot) => slot.position === application.position)
  );
}

export function hasSpaceForApplication(match: Match, application: Application): boolean {
  return application.kind === 'team'
    ? !match.awayTeam
    : findSlotForApplication(match, application) !== undefined;
}

/** Throws `RuleViolationError` for a role refusal too, because any signed-in user may send an application. */
export function assertCanApply(
  state: MatchState,
  viewer: MatchViewer,
  input: NewApplication,
  now: Date,
): void {
  const action = getMatchActions(state, viewer, now)[APPLY_ACTIONS[input.kind]];
  const slot = state.match.slots.find(({ id }) => id === input.slotId);
  const permission = resolvePermission([
    action.availability !== 'enabled' && action,
    Boolean(input.teamId) && input.teamId !== viewer.ledTeam?.id && refuseByRole('not_leader'),
    input.kind === 'mercenary' && !input.slotId && refuseByState('slot_required'),
    Boolean(input.slotId) && !slot && refuseByState('slot_removed'),
    Boolean(slot?.filledBy) && refuseByState('slot_filled'),
  ]);
  if (permission.availability !== 'enabled') {
    throw new RuleViolationError(permission.code, permission.message);
  }
}

function refuseForLackOfSpace(match: Match, { kind }: Application): ActionRefusal {
  if (kind === 'team') return refuseByState('has_opponent');
  return refuseByState(kind === 'general' && match.openSlotCount === 0 ? 'match_full' : 'slot_filled');
}

function listApprovalChecks({ match, applications }: MatchState, application: Application): RefusalCheck[] {
  const isReversible =
    isRejectedByApprover(application) &&
    !applications.some((other) => other.userId === application.userId && isApplicationActive(other));
  const isAlreadyApproved = application.status === 'approved';
  return [
    !isAlreadyApproved &&
      !hasSpaceForApplication(match, application) &&
      refuseForLackOfSpace(match, application),
    application.status !== 'pending' && !isReversible && refuseByState('application_changed'),
  ];
}

type Transition = ApplicationUpdate & { application: Application; userId: string };

/** Decides whether `userId` can move `application` to `status`. */
export function getTransitionPermission(
  state: MatchState,
  { application, status, userId }: Transition,
  now: Date,
): ActionPermission {
  const { match } = state;
  const approverCheck = userId !== getApproverId(match, application) && refuseByRole('not_manager');
  const activeCheck = !isApplicationActive(application) && refuseByState('application_changed');

  switch (status) {
    case 'approved':
      return resolvePermission([
        approverCheck,
        checkUpcoming(match),
        ...listApprovalChecks(state, application),
      ]);
    case 'rejected':
      return resolvePermission([approverCheck, checkUpcoming(match), activeCheck]);
    case 'withdrawn':
      return resolvePermission([
        userId !== application.userId && refuseByRole('not_applicant'),
        checkUpcoming(match),
        activeCheck,
      ]);
    case 'participated':
    case 'no_show': {
      const { markAttendance } = getManagerActions(match, userId, now);
      return resolvePermission([
        markAttendance.availability !== 'enabled' && markAttendance,
        !isApplicationApproved(application) && refuseByState('application_changed'),
      ]);
    }
  }
}
