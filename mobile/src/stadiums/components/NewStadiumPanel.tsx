import type { Coordinates, Stadium } from '@nearpost/domain';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { useStoredValue } from '@/session';

import { useNearbyStadiums } from '../hooks';
import { NewStadiumForm, type StadiumDraft } from './NewStadiumForm';
import { StadiumCard } from './StadiumCard';

type Props = { pin: Coordinates; onSelect(stadium: Stadium): void };

/** Suggests the stadiums that are already at `pin`, above the form for a new one. */
export function NewStadiumPanel({ pin, onSelect }: Props): ReactNode {
  const nearbyQuery = useNearbyStadiums(pin);
  const draft = useStoredValue<StadiumDraft>('stadiumDraft');
  if (!nearbyQuery.data || !draft.isLoaded) return <QueryFallback query={nearbyQuery} />;

  const { items: nearbyStadiums, defaultRegion } = nearbyQuery.data;
  return (
    <>
      {nearbyStadiums.length > 0 && (
        <>
          <Section title="Is it one of these?">
            {nearbyStadiums.map((stadium) => (
              <StadiumCard key={stadium.id} stadium={stadium} onPress={() => onSelect(stadium)} />
            ))}
          </Section>
          <Section title="Or add a new one" />
        </>
      )}
      <NewStadiumForm pin={pin} defaultRegionId={defaultRegion} draft={draft} onAdd={onSelect} />
    </>
  );
}
