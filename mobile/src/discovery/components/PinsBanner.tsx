import { type GeoArea, isInArea, MAX_MAP_STADIUM_COUNT, type StadiumPin } from '@nearpost/domain';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Spinner } from '@/components/ui/Spinner';

const OUTLINE_CLASS_NAME = 'border border-border';

type Props = { pinsQuery: UseQueryResult<StadiumPin[]>; date: string; area: GeoArea };

/** The map's loading, error, offline and empty states. */
export function PinsBanner({ pinsQuery, date, area }: Props): ReactNode {
  const navigation = useNavigation();
  const { data: pins = [], isPending, isPlaceholderData, isPaused, isLoadingError, refetch } = pinsQuery;

  if (isLoadingError) {
    const action = { label: 'Retry', onPress: refetch };
    return (
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        message="Couldn’t load the stadiums."
        action={action}
      />
    );
  }
  if (pins.length >= MAX_MAP_STADIUM_COUNT) {
    return (
      <Banner
        icon="search"
        tone="primary"
        message="Zoom in to see every stadium."
        className={OUTLINE_CLASS_NAME}
      />
    );
  }
  if (pins.some((pin) => isInArea(pin, area))) return null;

  if (isPending || isPlaceholderData) {
    return isPaused ? (
      <Banner icon="map-outline" message="This area will load when you’re back online." />
    ) : (
      <Spinner className="self-center rounded-full bg-surface p-3" />
    );
  }
  return (
    <Banner
      icon="football-outline"
      tone="primary"
      message="No matches in this area"
      action={{ label: 'Create', onPress: () => navigation.navigate('CreateMatch', { date }) }}
      className={OUTLINE_CLASS_NAME}
    />
  );
}
