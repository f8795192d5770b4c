import { isMatchParticipant, type MatchDetail, type Slot } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';

import { ActionHint } from '../ActionHint';
import { InvitationButtons } from '../InvitationButtons';
import { ApplyBar } from './ApplyBar';
import { ManageBar } from './ManageBar';
import { OverlapBanner } from './OverlapBanner';
import { WithdrawBar } from './WithdrawBar';

type Props = { match: MatchDetail; selectedSlot: Slot | undefined };

/** The main action of Match Detail for the viewer's role. */
export function MatchActionBar({ match, selectedSlot }: Props): ReactNode {
  const { actions, myApplication, viewer } = match;
  const [invitation] = match.invitations;

  if (actions.manage.availability === 'enabled') return <ManageBar match={match} />;
  if (invitation && actions.answerInvitation.availability === 'enabled') {
    return (
      <BottomBar>
        <OverlapBanner match={match} />
        <ActionHint text={`${invitation.team.name} are invited to this match`} />
        <InvitationButtons invitationId={invitation.id} />
      </BottomBar>
    );
  }
  if (myApplication && actions.withdraw.availability === 'enabled') {
    return <WithdrawBar match={match} application={myApplication} />;
  }
  if (isMatchParticipant(match, viewer.userId)) return null;
  // The key gives each new application a new id.
  return <ApplyBar key={myApplication?.id} match={match} selectedSlot={selectedSlot} />;
}
