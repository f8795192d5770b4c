import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { formatClock } from '@/lib/durationFormats';

const CLOCK_STYLE = { fontSize: 60, lineHeight: 72 };

type Props = { stadiumName?: string; statusLabel: string; statusTone: Tone; clockMs: number };

export function RecorderHeader({ stadiumName, statusLabel, statusTone, clockMs }: Props): ReactNode {
  return (
    <DetailHeader isHero title="Record match" subtitle={stadiumName}>
      <View className="-mt-2 items-center">
        <Text
          role="timer"
          variant="display"
          color="on-chrome"
          maxFontSizeMultiplier={1.1}
          style={CLOCK_STYLE}
        >
          {formatClock(clockMs)}
        </Text>
        <Chip label={statusLabel} tone={statusTone} />
      </View>
    </DetailHeader>
  );
}
