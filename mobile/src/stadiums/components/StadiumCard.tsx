import { computeDistanceMeters, type Coordinates, type Stadium } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FittedText } from '@/components/ui/FittedText';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { formatDistance } from '@/lib/numberFormats';
import { joinDetails } from '@/lib/textFormats';

type Props = {
  stadium: Stadium;
  /** Adds the distance from these coordinates. */
  origin?: Coordinates;
  chipLabel?: string;
  onPress?(): void;
};

export function StadiumCard({ stadium, origin, chipLabel, onPress }: Props): ReactNode {
  const distance = origin && formatDistance(computeDistanceMeters(origin, stadium));
  return (
    <Card
      variant="row"
      accessibilityLabel={[stadium.name, stadium.address, distance, chipLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3"
    >
      {chipLabel === undefined && <IconTile icon="location-outline" />}
      <View className="flex-1">
        <FittedText weight="bold" numberOfLines={2}>
          {stadium.name}
        </FittedText>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {joinDetails(distance, stadium.address)}
        </Text>
      </View>
      {chipLabel !== undefined && <Chip label={chipLabel} tone="primary" />}
    </Card>
  );
}
