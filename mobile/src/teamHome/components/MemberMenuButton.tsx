import type { TeamMember } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { showSuccessToast } from '@/lib/toasts';

import { useRemoveTeamMember, useTransferLeadership } from '../hooks';

type Props = { member: TeamMember };

/** The leader's actions on a teammate. */
export function MemberMenuButton({ member: { teamId, userId, nickname } }: Props): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'transfer' | 'removal' | null>(null);
  const transfer = useTransferLeadership(teamId);
  const removal = useRemoveTeamMember(teamId);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function finishAction(message: string): void {
    closeSheet();
    showSuccessToast(message);
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={`Manage ${nickname}`}
        className="-mr-3"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={nickname}
          onClose={closeSheet}
          items={[
            { title: 'Make leader', icon: 'star-outline', onPress: () => setOpenSheet('transfer') },
            {
              title: 'Remove from team',
              icon: 'person-remove-outline',
              tone: 'danger',
              onPress: () => setOpenSheet('removal'),
            },
          ]}
        />
      )}
      {openSheet === 'transfer' && (
        <ConfirmSheet
          title={`Make ${nickname} the leader?`}
          message="They take over the team and its matches. You stay as a member, and only they can hand it back."
          confirmLabel="Hand over the team"
          variant="primary"
          isLoading={transfer.isPending}
          onConfirm={() =>
            transfer.mutate(userId, { onSuccess: () => finishAction(`${nickname} is the leader now`) })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'removal' && (
        <ConfirmSheet
          title={`Remove ${nickname}?`}
          message="They lose their place in your matches, formations and chats. We’ll let them know."
          confirmLabel="Remove player"
          isLoading={removal.isPending}
          onConfirm={() =>
            removal.mutate(userId, { onSuccess: () => finishAction(`${nickname} was removed`) })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
