import { isMatchParticipant, type MatchDetail, type Slot } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/lib/numberFormats';

import { ActionHint } from '../ActionHint';
import { InvitationButtons } from '../InvitationButtons';
import { ApplyBar } from './ApplyBar';
import { WithdrawBar } from './WithdrawBar';

type Props = { match: MatchDetail; selectedSlot: Slot | undefined };

/** The main action of Match Detail for the viewer's role. */
export function MatchActionBar({ match, selectedSlot }: Props): ReactNode {
  const navigation = useNavigation();
  const { actions, myApplication, viewer } = match;
  const [invitation] = match.invitations;

  if (actions.manage.availability === 'enabled') {
    const pendingCount = match.applications.filter(({ status }) => status === 'pending').length;
    return (
      <BottomBar>
        {pendingCount > 0 && <ActionHint text={`${formatCount(pendingCount, 'applicant')} waiting`} />}
        <Button
          label="Manage match"
          onPress={() => navigation.navigate('ManageMatch', { matchId: match.id })}
        />
      </BottomBar>
    );
  }
  if (invitation && actions.answerInvitation.availability === 'enabled') {
    return (
      <BottomBar>
        <ActionHint text={`${invitation.team.name} are invited to this match`} />
        <InvitationButtons invitationId={invitation.id} />
      </BottomBar>
    );
  }
  if (myApplication && actions.withdraw.availability === 'enabled')
    return <WithdrawBar match={match} application={myApplication} />;
  if (isMatchParticipant(match, viewer.userId)) return null;
  // The key gives each new application a new id.
  return <ApplyBar key={myApplication?.id} match={match} selectedSlot={selectedSlot} />;
}
