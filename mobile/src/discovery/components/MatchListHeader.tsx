import { type MatchFilter, SPORT_LABELS } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from '@/components/ui/options';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { formatLocalDate } from '@/lib/dateFormats';
import { joinDetails } from '@/lib/textFormats';

import { formatMatchCount } from '../matchDays';
import { SportFilterButton } from './SportFilterButton';

const TYPE_OPTIONS: Option<MatchFilter['type']>[] = [
  { value: undefined, label: 'All' },
  { value: 'general', label: 'General' },
  { value: 'team', label: 'Team' },
  { value: 'mercenary', label: 'Mercenary' },
];

type Props = {
  date: string;
  matchCount: number;
  filter: MatchFilter;
  onFilterChange(filter: MatchFilter): void;
};

/** The filters and the list's title. On a narrow screen, the type filter takes its whole line. */
export function MatchListHeader({ date, matchCount, filter, onFilterChange }: Props): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const title = joinDetails(
    formatLocalDate(date, isNarrowScreen || filter.sport ? 'medium' : 'long'),
    filter.sport && SPORT_LABELS[filter.sport],
    matchCount > 0 && formatMatchCount(matchCount),
  );
  const sportButton = (
    <SportFilterButton value={filter.sport} onChange={(sport) => onFilterChange({ ...filter, sport })} />
  );

  return (
    <>
      <View className="flex-row items-center gap-2">
        <SegmentedControl
          label="Match type"
          options={TYPE_OPTIONS}
          value={filter.type}
          onChange={(type) => onFilterChange({ ...filter, type })}
          className="flex-1"
        />
        {!isNarrowScreen && sportButton}
      </View>
      <Section title={title} action={isNarrowScreen && sportButton} className="-mt-1.5" />
    </>
  );
}
