import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

import { type NamedPlayer, useBlockPlayer } from '../hooks';

type Props = { player: NamedPlayer; onClose(): void };

export function BlockSheet({ player, onClose }: Props): ReactNode {
  const block = useBlockPlayer(player);

  return (
    <ConfirmSheet
      title={`Block ${player.nickname}?`}
      message="You won’t see their messages. Their offers and applications to you are declined, and they can’t send more. We don’t notify them, and you can unblock them from your profile."
      confirmLabel="Block player"
      isLoading={block.isPending}
      onConfirm={() => block.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
