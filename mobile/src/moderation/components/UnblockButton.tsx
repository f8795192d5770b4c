import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

import { type NamedPlayer, useUnblockPlayer } from '../hooks';

type Props = { player: NamedPlayer };

export function UnblockButton({ player }: Props): ReactNode {
  const { mutate, isPending } = useUnblockPlayer(player);

  return (
    <Button
      label="Unblock"
      accessibilityLabel={`Unblock ${player.nickname}`}
      variant="tinted"
      size="small"
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
