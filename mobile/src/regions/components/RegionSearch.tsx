import type { Region } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchInput } from '@/components/ui/SearchInput';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useDeviceLocation } from '@/location';

import { useNearestRegion, useRegions } from '../hooks';
import { RegionRow } from './RegionRow';

type Props = { selectedRegionId: string | null | undefined; onSelect(region: Region): void };

function moveToFront(regions: Region[], firstRegion: Region): Region[] {
  return [firstRegion, ...regions.filter((region) => region.id !== firstRegion.id)];
}

export function RegionSearch({ selectedRegionId, onSelect }: Props): ReactNode {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const regionsQuery = useRegions({ query });
  const nearestRegion = useNearestRegion();
  const { permission, enableLocation } = useDeviceLocation();

  const regions = regionsQuery.data;
  const canEnableLocation = query === '' && permission !== undefined && permission !== 'granted';

  return (
    <>
      <View className="gap-3 px-gutter">
        <SearchInput label="Search cities" value={searchText} onChange={setSearchText} />
        {canEnableLocation && (
          <Button
            label="Find my nearest region"
            icon="navigate-outline"
            variant="tinted"
            size="small"
            onPress={enableLocation}
          />
        )}
      </View>
      <PagedList
        query={regionsQuery}
        items={regions && nearestRegion && query === '' ? moveToFront(regions, nearestRegion) : regions}
        renderItem={(region) => (
          <RegionRow
            region={region}
            isNearest={region.id === nearestRegion?.id}
            isSelected={region.id === selectedRegionId}
            onPress={() => onSelect(region)}
          />
        )}
        emptyState={<EmptyState icon="search" title="No city found" message="Try the nearest large city." />}
      />
    </>
  );
}
