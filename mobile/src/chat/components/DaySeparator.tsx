import { getLocalDate } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getDeviceTimeZone } from '@/lib/dateFormats';
import { useNow } from '@/lib/useNow';

import { formatDayLabel } from '../chatRows';

type Props = { localDate: string };

export function DaySeparator({ localDate }: Props): ReactNode {
  const today = getLocalDate(useNow(), getDeviceTimeZone());

  return (
    <View className="flex-row items-center gap-3 pt-4">
      <View className="h-px flex-1 bg-border" />
      <Text role="heading" variant="sectionLabel" color="muted">
        {formatDayLabel(localDate, today)}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}
