import { type Sport, SPORT_LABELS } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import type { Option } from '@/components/ui/options';
import { Sheet } from '@/components/ui/Sheet';
import { SPORT_OPTIONS } from '@/teams';

const OPTIONS: Option<Sport | undefined>[] = [{ value: undefined, label: 'Both' }, ...SPORT_OPTIONS];

type Props = { value: Sport | undefined; onChange(sport: Sport | undefined): void };

export function SportFilterButton({ value, onChange }: Props): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSport(sport: Sport | undefined): void {
    onChange(sport);
    setIsSheetOpen(false);
  }

  return (
    <>
      <IconButton
        variant="tinted"
        icon="options-outline"
        label={value ? `Filter by sport: ${SPORT_LABELS[value]}` : 'Filter by sport'}
        badgeCount={value ? 1 : 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Which sport?" onClose={() => setIsSheetOpen(false)}>
          <ChoiceChips label="Sport" options={OPTIONS} value={value} onChange={selectSport} />
        </Sheet>
      )}
    </>
  );
}
