import { CHAT_REFUSAL_MESSAGES, type ChatRefusal } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';

const CONTENT = {
  not_participant: {
    icon: 'lock-closed-outline',
    tone: 'accent',
    message: 'The chat opens here as soon as you’re approved for this match.',
  },
  expired: {
    icon: 'time-outline',
    tone: 'neutral',
    message: 'A chat closes 7 days after its match finishes or is cancelled.',
  },
} as const;

type Props = { refusal: ChatRefusal; onViewMatch(): void };

export function ClosedRoom({ refusal, onViewMatch }: Props): ReactNode {
  return (
    <ScrollBody>
      <EmptyState title={CHAT_REFUSAL_MESSAGES[refusal]} {...CONTENT[refusal]}>
        <Button label="View match" variant="secondary" onPress={onViewMatch} />
      </EmptyState>
    </ScrollBody>
  );
}
