import type { Region } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

type Props = { region: Region; isNearest: boolean; isSelected: boolean; onPress(): void };

export function RegionRow({ region, isNearest, isSelected, onPress }: Props): ReactNode {
  const label = [region.name, region.countryName, isNearest && 'nearest', isSelected && 'selected']
    .filter(Boolean)
    .join(', ');

  return (
    <Card variant="row" accessibilityLabel={label} onPress={onPress} className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text weight="semibold">{region.name}</Text>
        <Text variant="caption" color="muted">
          {region.countryName}
        </Text>
      </View>
      {isNearest && <Chip label="Nearest" tone="primary" icon="navigate" />}
      {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
    </Card>
  );
}
