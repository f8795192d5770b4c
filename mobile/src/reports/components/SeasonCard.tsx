import type { SeasonTotals } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stripes } from '@/components/ui/Stripes';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDistance } from '@/lib/numberFormats';
import { joinDetails } from '@/lib/textFormats';

import { HeroFigures } from './HeroFigures';

type Props = { year: number; totals: SeasonTotals };

export function SeasonCard({ year, totals }: Props): ReactNode {
  const { matchCount, distanceMeters } = totals;

  return (
    <View className="overflow-hidden rounded-card border border-chrome-inset">
      <Stripes />
      <View className="gap-2 p-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text role="heading" variant="sectionLabel" color="accent">
            {year} season
          </Text>
          <Text variant="caption" color="chrome-muted">
            {joinDetails(
              formatCount(matchCount, 'match', 'matches'),
              distanceMeters !== null && formatDistance(distanceMeters),
            )}
          </Text>
        </View>
        <HeroFigures totals={totals} size="medium" />
      </View>
    </View>
  );
}
