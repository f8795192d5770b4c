import type { FreeAgent, OfferFields, SlotPosition, Team } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useStoredValue } from '@/session';

import { OfferForm } from './OfferForm';

type Props = { team: Team; freeAgent: FreeAgent; defaultPosition: SlotPosition; onClose(): void };

export function OfferSheet({ team, freeAgent, defaultPosition, onClose }: Props): ReactNode {
  const draft = useStoredValue<OfferFields>(`draft:offer:${team.id}:${freeAgent.id}`);
  if (!draft.isLoaded) return null;

  return (
    <Sheet title={`Offer to ${freeAgent.nickname}`} onClose={onClose}>
      <OfferForm
        team={team}
        freeAgent={freeAgent}
        defaultPosition={defaultPosition}
        draft={draft}
        onSent={onClose}
      />
    </Sheet>
  );
}
