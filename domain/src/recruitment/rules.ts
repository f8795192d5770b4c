import { DAY_MS, ForbiddenError, RuleViolationError } from '../common';
import { assertIsTeamLeader, createOneTeamPerSportError, MAX_TEAM_MEMBER_COUNT, type Team } from '../teams';
import type {
  Offer,
  OfferStatus,
  OfferUpdate,
  TeamApplication,
  TeamApplicationUpdate,
  TeamRequest,
} from './schemas';

export const OFFER_LIFETIME_DAYS = 7;
export const MAX_RECRUIT_POST_COUNT = 5;

export function computeOfferExpiry(sentAt: Date): Date {
  return new Date(sentAt.getTime() + OFFER_LIFETIME_DAYS * DAY_MS);
}

/** An unanswered offer is expired from `expiresAt` on, that instant included. */
export function getOfferStatus(
  { status, expiresAt }: Pick<Offer, 'status' | 'expiresAt'>,
  now: Date,
): OfferStatus {
  return status === 'sent' && now >= new Date(expiresAt) ? 'expired' : status;
}

export function isTeamRequestOpen({ status }: TeamRequest): boolean {
  return status === 'pending' || status === 'sent';
}

function findFullTeamRefusal(team: Team): RuleViolationError | null {
  if (team.memberCount < MAX_TEAM_MEMBER_COUNT) return null;
  return new RuleViolationError('team_full', `This team is full: it has ${MAX_TEAM_MEMBER_COUNT} players.`);
}

export function assertTeamHasSpace(team: Team): void {
  const refusal = findFullTeamRefusal(team);
  if (refusal) throw refusal;
}

type TeamApplicant = {
  hasTeamInSport: boolean;
  /** Whether the leader has blocked the applicant. Only the server knows. */
  isBlocked?: boolean;
};

/** Returns the reason why the player cannot apply to `team`, or null. A block reads as a closed team. */
export function findTeamApplicationRefusal(team: Team, applicant: TeamApplicant): RuleViolationError | null {
  if (applicant.hasTeamInSport) return createOneTeamPerSportError(team.sport);
  if (!team.isOpen || applicant.isBlocked) {
    return new RuleViolationError('team_closed', 'This team isn’t taking applications.');
  }
  return findFullTeamRefusal(team);
}

type TeamApplicationChange = TeamApplicationUpdate & {
  application: TeamApplication;
  team: Team;
  userId: string;
};

export function assertCanUpdateTeamApplication({
  application,
  team,
  userId,
  status,
}: TeamApplicationChange): void {
  if (status !== 'withdrawn') assertIsTeamLeader(team, userId);
  else if (userId !== application.userId) {
    throw new ForbiddenError('not_applicant', 'Only the applicant can withdraw an application.');
  }

  if (application.status !== 'pending') {
    throw new RuleViolationError(
      'application_not_pending',
      `This application was already ${application.status}.`,
    );
  }
}

export type OfferRecipient = {
  /** A free agent with an active account, and no block between them and the leader. */
  isAvailable: boolean;
  hasTeamInSport: boolean;
  hasActiveOffer: boolean;
};

export function assertCanReceiveOffer(team: Team, recipient: OfferRecipient): void {
  if (!recipient.isAvailable) {
    throw new RuleViolationError('not_free_agent', 'This player isn’t looking for a team.');
  }
  if (recipient.hasTeamInSport) {
    throw new RuleViolationError('already_in_team', `This player is already in a ${team.sport} team.`);
  }
  if (recipient.hasActiveOffer) {
    throw new RuleViolationError('offer_exists', 'This player already has an offer from your team.');
  }
  assertTeamHasSpace(team);
}

type OfferChange = OfferUpdate & { offer: Offer; team: Team; userId: string };

export function assertCanUpdateOffer({ offer, team, userId, status }: OfferChange): void {
  if (status === 'expired') assertIsTeamLeader(team, userId);
  else if (userId !== offer.userId) {
    throw new ForbiddenError('not_offer_recipient', 'Only the player who received this offer can answer it.');
  }

  if (offer.status === 'expired') throw new RuleViolationError('offer_expired', 'This offer has expired.');
  if (offer.status !== 'sent') {
    throw new RuleViolationError('offer_answered', `This offer was already ${offer.status}.`);
  }
}

export function assertCanAddRecruitPost(postCount: number): void {
  if (postCount >= MAX_RECRUIT_POST_COUNT) {
    throw new RuleViolationError(
      'too_many_posts',
      `A team can have ${MAX_RECRUIT_POST_COUNT} posts. Close one first.`,
    );
  }
}
