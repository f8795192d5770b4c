import type { MatchInvitation } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Crest } from '@/components/ui/Crest';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';

import { useUpdateInvitation } from '../../hooks';

type Props = { invitation: MatchInvitation };

/** A sent or declined invitation, as the host sees it. */
export function InvitationRow({ invitation: { id, team, status } }: Props): ReactNode {
  const { mutate: setStatus, isPending } = useUpdateInvitation(id);

  return (
    <Row
      leading={<Crest team={team} />}
      title={team.name}
      subtitle={status === 'sent' ? 'Invited' : 'Declined your invitation'}
      action={
        status === 'sent' && (
          <TextButton
            label="Withdraw"
            accessibilityLabel={`Withdraw the invitation to ${team.name}`}
            color="danger"
            isDisabled={isPending}
            onPress={() => setStatus('withdrawn')}
          />
        )
      }
    />
  );
}
