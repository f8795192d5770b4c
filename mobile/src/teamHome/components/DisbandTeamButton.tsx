import type { Team } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showSuccessToast } from '@/lib/toasts';

import { useDisbandTeam } from '../hooks';

type Props = { team: Team };

export function DisbandTeamButton({ team }: Props): ReactNode {
  const mutation = useDisbandTeam(team.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function finishDisbanding(): void {
    setIsConfirming(false);
    showSuccessToast(`${team.name} has disbanded`);
  }

  return (
    <>
      <Button label="Disband team" variant="danger" size="small" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={`Disband ${team.name}?`}
          message="Its upcoming home matches are cancelled, it withdraws from away matches, and its posts and offers close. Past results stay. This can’t be undone."
          confirmLabel="Disband"
          isLoading={mutation.isPending}
          onConfirm={() => mutation.mutate(undefined, { onSuccess: finishDisbanding })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
