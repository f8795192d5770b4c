import { findLeaveTeamRefusal, type Team } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { showSuccessToast } from '@/lib/toasts';
import { useCurrentUser } from '@/session';

import { useRemoveTeamMember } from '../hooks';

type Props = { team: Team };

export function LeaveTeamButton({ team }: Props): ReactNode {
  const user = useCurrentUser();
  const mutation = useRemoveTeamMember(team.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const refusal = findLeaveTeamRefusal(team, user.id);

  function finishLeaving(): void {
    setIsConfirming(false);
    showSuccessToast(`You left ${team.name}`);
  }

  return (
    <>
      <Button
        label="Leave team"
        variant="danger"
        size="small"
        isDisabled={refusal !== null}
        onPress={() => setIsConfirming(true)}
      />
      {refusal && (
        <Text variant="caption" color="muted" className="text-center">
          {refusal.message}
        </Text>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Leave ${team.name}?`}
          message="You lose your place in its matches, formations and chats. To come back, you’ll need to apply again."
          confirmLabel="Leave"
          isLoading={mutation.isPending}
          onConfirm={() => mutation.mutate(user.id, { onSuccess: finishLeaving })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
