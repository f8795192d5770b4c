import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

import type { StatusChip } from '../labels';

type Props = {
  leading: ReactNode;
  title: string;
  subtitle: string;
  chip: StatusChip;
  onPress(): void;
};

export function RequestCard({ leading, title, subtitle, chip, onPress }: Props): ReactNode {
  return (
    <Card
      variant="row"
      accessibilityLabel={`${title}, ${subtitle}, ${chip.label}`}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      {leading}
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
      <Chip {...chip} />
    </Card>
  );
}
