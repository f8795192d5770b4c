import { computeDistanceMeters, type Coordinates, type Region } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDistance } from '@/lib/numberFormats';
import { joinDetails } from '@/lib/textFormats';

type Props = {
  region: Region;
  /** Adds the distance from these coordinates. */
  origin: Coordinates | null;
  isSelected: boolean;
  onPress(): void;
};

export function RegionRow({ region, origin, isSelected, onPress }: Props): ReactNode {
  const distance = origin && formatDistance(computeDistanceMeters(origin, region));
  const label = [region.name, region.countryName, distance, isSelected && 'selected']
    .filter(Boolean)
    .join(', ');

  return (
    <Card variant="row" accessibilityLabel={label} onPress={onPress} className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text weight="semibold">{region.name}</Text>
        <Text variant="caption" color="muted">
          {joinDetails(region.countryName, distance)}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
    </Card>
  );
}
