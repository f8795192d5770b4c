import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useDeviceLocation } from '@/location';

type Props = { regionName: string; onEnable(): void };

/** Renders nothing while the location permission is granted or unknown. */
export function LocationBanner({ regionName, onEnable }: Props): ReactNode {
  const { permission, enableLocation } = useDeviceLocation();
  if (permission === undefined || permission === 'granted') return null;

  function handleEnable(): void {
    onEnable();
    enableLocation();
  }

  return (
    <Banner
      icon="navigate-outline"
      message={`Location is off. Showing ${regionName}.`}
      action={{ label: 'Enable', onPress: handleEnable }}
    />
  );
}
