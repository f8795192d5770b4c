import type { Region } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchInput } from '@/components/ui/SearchInput';
import { Section } from '@/components/ui/Section';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useDeviceLocation } from '@/location';

import { useRegions } from '../hooks';
import { useRegionSuggestions } from '../useRegionSuggestions';
import { RegionRow } from './RegionRow';

type Props = { selectedRegionId: string | null | undefined; onSelect(region: Region): void };

export function RegionSearch({ selectedRegionId, onSelect }: Props): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const isSearching = query !== '';
  const searchQuery = useRegions(isSearching ? { query } : null);
  const suggestions = useRegionSuggestions(selectedRegionId);

  const { permission, position, enableLocation } = useDeviceLocation();
  const canEnableLocation = !isSearching && permission !== undefined && permission !== 'granted';

  return (
    <>
      <View className="gap-3 px-gutter">
        <SearchInput label="Search cities" value={searchText} onChange={setSearchText} />
        {canEnableLocation && (
          <Button
            label={permission === 'blocked' ? 'Allow location in Settings' : 'Find my nearest region'}
            icon="navigate-outline"
            variant="tinted"
            size="small"
            onPress={enableLocation}
          />
        )}
      </View>
      <PagedList
        // Each search starts at the top.
        key={query}
        query={isSearching ? searchQuery : suggestions.query}
        items={isSearching ? searchQuery.data : suggestions.regions}
        header={isSearching ? undefined : <Section title={suggestions.title} />}
        renderItem={(region) => (
          <RegionRow
            region={region}
            origin={position}
            isSelected={region.id === selectedRegionId}
            onPress={() => onSelect(region)}
          />
        )}
        emptyState={
          <EmptyState
            icon="search"
            title="No city found"
            message="Try its English name, or the nearest large city."
          />
        }
      />
    </>
  );
}
