import { type Offer, OFFER_LIFETIME_DAYS, type Team, type TeamApplication } from '@nearpost/domain';

import type { NewNotification } from '../notifications';

/** Builds the notification that tells the other party of the application's current status. */
export function buildApplicationNotification(
  { id, status, user }: TeamApplication,
  team: Team,
): NewNotification {
  const toApplicant = { recipientIds: [user.id], target: 'team' as const, refId: team.id };
  const toLeader = {
    recipientIds: [team.leaderId],
    namedUserId: user.id,
    target: 'team_applicants' as const,
    refId: team.id,
  };

  switch (status) {
    case 'pending':
      return {
        ...toLeader,
        kind: 'team_application',
        requestId: id,
        title: 'New applicant',
        body: `${user.nickname} wants to join ${team.name}.`,
      };
    case 'withdrawn':
      return {
        ...toLeader,
        kind: 'withdrawal',
        title: 'Application withdrawn',
        body: `${user.nickname} no longer wants to join ${team.name}.`,
      };
    case 'approved':
      return {
        ...toApplicant,
        kind: 'approval',
        title: 'You’re in the team',
        body: `Welcome to ${team.name}.`,
      };
    case 'rejected':
      return {
        ...toApplicant,
        kind: 'rejection',
        title: 'Application not accepted',
        body: `${team.name} didn’t accept your application.`,
      };
  }
}

/** Builds the notification that tells the other party of the offer's current status. */
export function buildOfferNotification({ id, status, user }: Offer, team: Team): NewNotification {
  const toPlayer = { recipientIds: [user.id], target: 'offer' as const, refId: id };
  const toLeader = {
    recipientIds: [team.leaderId],
    namedUserId: user.id,
    target: 'team_offers' as const,
    refId: team.id,
  };

  switch (status) {
    case 'sent':
      return {
        ...toPlayer,
        kind: 'offer',
        requestId: id,
        title: `Offer from ${team.name}`,
        body: `They want you in the team. You have ${OFFER_LIFETIME_DAYS} days to answer.`,
      };
    case 'expired':
      return {
        ...toPlayer,
        kind: 'withdrawal',
        title: 'Offer withdrawn',
        body: `${team.name} withdrew its offer.`,
      };
    case 'accepted':
      return {
        ...toLeader,
        kind: 'offer_response',
        title: 'Offer accepted',
        body: `${user.nickname} joined ${team.name}.`,
      };
    case 'declined':
      return {
        ...toLeader,
        kind: 'offer_response',
        title: 'Offer declined',
        body: `${user.nickname} won’t be joining ${team.name}.`,
      };
  }
}
