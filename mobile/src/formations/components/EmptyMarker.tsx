import type { Position } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { NAME_HEIGHT } from './Pitch';

type Props = { position: Position; size: number };

export function EmptyMarker({ position, size }: Props): ReactNode {
  return (
    <View
      className="items-center justify-center self-center rounded-full border border-dashed border-on-chrome"
      style={{ width: size, height: size, marginBottom: NAME_HEIGHT }}
    >
      <Text variant="caption" weight="bold" color="on-chrome" allowFontScaling={false}>
        {position}
      </Text>
    </View>
  );
}
