import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/theme/shadows';

import { Icon } from './Icon';
import { Text } from './Text';

type Props = { count: number | undefined; isSelected: boolean };

/** The picture of a map pin. Its transparent padding holds the shadow and makes the touch target 44 dp. */
export function MapPinBadge({ count, isSelected }: Props): ReactNode {
  const color = isSelected ? 'on-accent' : 'on-primary';
  return (
    <View className="p-1.5">
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1 rounded-full border-2 border-surface',
          isSelected ? 'h-11 min-w-11 bg-accent' : 'h-9 min-w-9 bg-primary',
          count !== undefined && (isSelected ? 'px-3.5' : 'px-2.5'),
        )}
        style={FLOATING_SHADOW}
      >
        <Icon name="football" size={isSelected ? 19 : 15} color={color} />
        {count !== undefined && (
          <Text
            variant={isSelected ? 'cardTitle' : 'body'}
            weight="bold"
            color={color}
            allowFontScaling={false}
          >
            {count}
          </Text>
        )}
      </View>
    </View>
  );
}
