import type { MatchDetail } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { useUpdateMatch } from '../../hooks';

type Props = { match: MatchDetail };

export function HostControls({ match }: Props): ReactNode {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'closeApplications' | 'cancelMatch' | null>(null);
  const { mutate: updateMatch, isPending } = useUpdateMatch(match.id);
  const closeSheet = (): void => setOpenSheet(null);

  function setIsAccepting(isAcceptingApplications: boolean): void {
    if (isAcceptingApplications) updateMatch({ isAcceptingApplications });
    else setOpenSheet('closeApplications');
  }

  return (
    <Section title="Match">
      <RowGroup>
        <Row
          icon="create-outline"
          title="Edit match"
          subtitle="Time, stadium, players, fee and notes"
          onPress={() => navigation.navigate('EditMatch', { matchId: match.id })}
        />
        <SwitchRow
          icon="person-add-outline"
          title="Accept applications"
          value={match.isAcceptingApplications}
          isDisabled={isPending}
          onChange={setIsAccepting}
        />
        <Row
          icon="repeat-outline"
          title="Host again"
          subtitle="The same match a week later"
          onPress={() => navigation.navigate('CreateMatch', { templateMatchId: match.id })}
        />
        <Row
          icon="close-circle-outline"
          tone="danger"
          title="Cancel match"
          onPress={() => setOpenSheet('cancelMatch')}
        />
      </RowGroup>
      {openSheet === 'closeApplications' && (
        <ConfirmSheet
          title="Close applications?"
          message="Everyone who is still waiting is rejected. Approved players stay, and you can reopen later."
          confirmLabel="Close applications"
          isLoading={isPending}
          onConfirm={() => updateMatch({ isAcceptingApplications: false }, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'cancelMatch' && (
        <ConfirmSheet
          title="Cancel this match?"
          message="All players and applicants are told. This can’t be undone."
          confirmLabel="Cancel the match"
          cancelLabel="Keep it"
          isLoading={isPending}
          onConfirm={() => updateMatch({ status: 'cancelled' }, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
