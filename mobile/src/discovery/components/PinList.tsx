import { type Coordinates, sortByDistance, type StadiumPin } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { formatLocalDate } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';
import { StadiumCard } from '@/stadiums';

import { formatMatchCount } from '../matchDays';

const MAP_CONTROLS_CLEARANCE = 56;

type Props = {
  pinsQuery: UseQueryResult<StadiumPin[]>;
  date: string;
  origin: Coordinates;
  banner: ReactNode;
  onSelect(stadiumId: string): void;
};

/** The map's pins as a list, nearest first. It needs no tiles. */
export function PinList({ pinsQuery, date, origin, banner, onSelect }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <PagedList
      query={pinsQuery}
      items={pinsQuery.data && sortByDistance(pinsQuery.data, origin)}
      bottomPadding={MAP_CONTROLS_CLEARANCE}
      header={
        <>
          {banner}
          <Section title={joinDetails('Stadiums', formatLocalDate(date, 'medium'))} />
        </>
      }
      renderItem={(pin) => (
        <StadiumCard
          stadium={pin}
          origin={origin}
          chipLabel={formatMatchCount(pin.matchCount)}
          onPress={() => onSelect(pin.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="map-outline"
          title="No matches in this area"
          message="Try another date, or post your own."
        >
          <Button
            label="Create a match"
            icon="add"
            onPress={() => navigation.navigate('CreateMatch', { date })}
          />
        </EmptyState>
      }
    />
  );
}
