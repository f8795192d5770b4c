import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PITCH_COLORS } from '@/theme/pitchColors';

import { NAME_HEIGHT } from './Pitch';

type Props = { label: string; size: number };

export function EmptyMarker({ label, size }: Props): ReactNode {
  return (
    <View
      className="items-center justify-center self-center rounded-full border border-dashed border-on-chrome"
      style={{ width: size, height: size, marginBottom: NAME_HEIGHT, backgroundColor: PITCH_COLORS.shade }}
    >
      <Text variant="caption" weight="bold" color="on-chrome" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}
