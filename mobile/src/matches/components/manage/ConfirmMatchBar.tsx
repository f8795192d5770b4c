import { type ReactNode, useState } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

import { useUpdateMatch } from '../../hooks';

type Props = { matchId: string };

export function ConfirmMatchBar({ matchId }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: updateMatch, isPending } = useUpdateMatch(matchId);

  return (
    <BottomBar>
      <Button label="Confirm match" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmSheet
          title="Is the match on?"
          message="All players are told that it’s going ahead. Open spots still take applications."
          confirmLabel="Yes, confirm"
          variant="primary"
          isLoading={isPending}
          onConfirm={() => updateMatch({ status: 'confirmed' })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </BottomBar>
  );
}
