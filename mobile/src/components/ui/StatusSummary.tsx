import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, type ChipContent } from './Chip';
import { FittedText } from './FittedText';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

type Props = { title: string; titleVariant?: 'body' | 'cardTitle'; subtitle: string; chip: ChipContent };

/** Fills a card's `flex-row` with two lines of text and a status chip, which is below them on a narrow screen. */
export function StatusSummary({ title, titleVariant, subtitle, chip }: Props): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View className={clsx('flex-1', isNarrowScreen ? 'gap-1.5' : 'flex-row items-center gap-2.5')}>
      <View className={clsx(!isNarrowScreen && 'flex-1')}>
        <FittedText variant={titleVariant} weight="bold" numberOfLines={3}>
          {title}
        </FittedText>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
      <Chip {...chip} className={clsx(isNarrowScreen && 'self-start')} />
    </View>
  );
}
