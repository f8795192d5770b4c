import { type MatchFilter, SPORT_LABELS } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import type { Option } from '@/components/ui/options';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SPORT_OPTIONS } from '@/teams';

const TYPE_OPTIONS: Option<MatchFilter['type']>[] = [
  { value: undefined, label: 'All' },
  { value: 'general', label: 'General' },
  { value: 'team', label: 'Team' },
  { value: 'mercenary', label: 'Mercenary' },
];

const SPORT_FILTER_OPTIONS: Option<MatchFilter['sport']>[] = [
  { value: undefined, label: 'Both' },
  ...SPORT_OPTIONS,
];

type Props = { filter: MatchFilter; onChange(filter: MatchFilter): void };

export function MatchFilterBar({ filter, onChange }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSport(sport: MatchFilter['sport']): void {
    onChange({ ...filter, sport });
    setIsSheetOpen(false);
  }

  return (
    <View className="flex-row items-center gap-2">
      <SegmentedControl
        label="Match type"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
        className="flex-1"
      />
      <IconButton
        variant="tinted"
        icon="options-outline"
        label={filter.sport ? `Filter by sport: ${SPORT_LABELS[filter.sport]}` : 'Filter by sport'}
        badgeCount={filter.sport ? 1 : 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Which sport?" onClose={() => setIsSheetOpen(false)}>
          <ChoiceChips
            label="Sport"
            options={SPORT_FILTER_OPTIONS}
            value={filter.sport}
            onChange={selectSport}
          />
        </Sheet>
      )}
    </View>
  );
}
