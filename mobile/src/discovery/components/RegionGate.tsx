import type { Region } from '@nearpost/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { RegionPickerSheet, useSelectedRegion } from '@/regions';

import { MatchesHeader } from './MatchesHeader';

type Props = { children(region: Region): ReactNode };

/** Renders `children` once the selected region is known. Opens the picker when there is no default. */
export function RegionGate({ children }: Props): ReactNode {
  const { region, query, isChoiceRequired, selectRegion } = useSelectedRegion();
  const isFocused = useIsFocused();
  const [isPickerOpen, setIsPickerOpen] = useState(true);
  if (region) return children(region);

  return (
    <Screen header={<MatchesHeader />}>
      <ScrollBody>
        {isChoiceRequired ? (
          <EmptyState
            icon="location-outline"
            title="Where do you play?"
            message="Choose a city to see its matches."
          >
            <Button label="Choose a region" onPress={() => setIsPickerOpen(true)} />
          </EmptyState>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
      {isChoiceRequired && isFocused && isPickerOpen && (
        <RegionPickerSheet
          selectedRegionId={null}
          onSelect={selectRegion}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
