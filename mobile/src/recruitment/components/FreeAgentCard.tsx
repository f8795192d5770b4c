import type { FreeAgent, Sport } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';

import { PlayerRow } from './PlayerRow';

type Props = { freeAgent: FreeAgent; sport: Sport; onSendOffer(): void };

export function FreeAgentCard({ freeAgent, sport, onSendOffer }: Props): ReactNode {
  const action = freeAgent.hasActiveOffer ? (
    <Chip label="Offer sent" tone="accent" icon="time-outline" />
  ) : (
    <Button
      label="Send offer"
      accessibilityLabel={`Send offer to ${freeAgent.nickname}`}
      variant="tinted"
      size="small"
      onPress={onSendOffer}
    />
  );

  return (
    <RowGroup>
      <PlayerRow player={freeAgent} sport={sport} action={action} />
    </RowGroup>
  );
}
