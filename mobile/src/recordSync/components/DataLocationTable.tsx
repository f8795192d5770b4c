import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const DEVICE_LOCATIONS = ['Watch', 'Phone'];
const ALL_LOCATIONS = [...DEVICE_LOCATIONS, 'Server'];

type Props = { areSamplesOnServer: boolean };

export function DataLocationTable({ areSamplesOnServer }: Props): ReactNode {
  const sampleLocations = areSamplesOnServer ? ALL_LOCATIONS : DEVICE_LOCATIONS;
  const rows = [
    { label: 'Match events', locations: ALL_LOCATIONS },
    { label: 'Heart rate', locations: sampleLocations },
    { label: 'GPS track', locations: sampleLocations },
  ];

  return (
    <View className="gap-2.5">
      <View aria-hidden className="flex-row">
        <View className="w-[37%]" />
        {ALL_LOCATIONS.map((location) => (
          <Text key={location} variant="caption" color="muted" className="flex-1 text-center">
            {location}
          </Text>
        ))}
      </View>
      {rows.map(({ label, locations }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${locations.join(', ')}`}
          className="flex-row items-center"
        >
          <Text variant="label" className="w-[37%]">
            {label}
          </Text>
          {ALL_LOCATIONS.map((location) => (
            <View key={location} className="flex-1 items-center">
              {locations.includes(location) ? (
                <Icon name="checkmark-circle" color="primary" />
              ) : (
                <Icon name="remove" color="muted" />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
