import { getMinutesPlayed, type ReportTotals } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/numberFormats';

const VALUE_STYLES = { large: { fontSize: 40, lineHeight: 48 }, medium: { fontSize: 28, lineHeight: 36 } };

type Props = { totals: ReportTotals; size: keyof typeof VALUE_STYLES };

/** The three headline figures, for a chrome background. */
export function HeroFigures({ totals: { goalCount, assistCount, playTimeMs }, size }: Props): ReactNode {
  const minutesPlayed = getMinutesPlayed(playTimeMs);
  const figures = [
    {
      value: goalCount,
      label: goalCount === 1 ? 'Goal' : 'Goals',
      description: formatCount(goalCount, 'goal'),
      color: 'accent',
    },
    {
      value: assistCount,
      label: assistCount === 1 ? 'Assist' : 'Assists',
      description: formatCount(assistCount, 'assist'),
      color: 'on-chrome',
    },
    {
      value: `${minutesPlayed}′`,
      label: 'Played',
      description: `${formatCount(minutesPlayed, 'minute')} played`,
      color: 'on-chrome',
    },
  ] as const;

  return (
    <View className="flex-row">
      {figures.map(({ value, label, description, color }) => (
        <View key={label} accessible aria-label={description} className="flex-1 items-center">
          <Text
            variant="display"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}
            style={VALUE_STYLES[size]}
          >
            {value}
          </Text>
          <Text color="chrome-muted">{label}</Text>
        </View>
      ))}
    </View>
  );
}
