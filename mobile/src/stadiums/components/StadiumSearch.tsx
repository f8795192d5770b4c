import type { Region, Stadium } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchInput } from '@/components/ui/SearchInput';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useServices } from '@/services';

import { useDistanceOrigin, useStadiumSearch } from '../hooks';
import { StadiumCard } from './StadiumCard';

type Props = { region: Region; onSelect(stadium: Stadium): void; onLocate(): void };

export function StadiumSearch({ region, onSelect, onLocate }: Props): ReactNode {
  const { MapView } = useServices();
  const origin = useDistanceOrigin();
  const [searchText, setSearchText] = useState('');
  const [isWorldwide, setIsWorldwide] = useState(false);
  const query = useDebouncedValue(searchText.trim());
  const stadiumsQuery = useStadiumSearch({ query, region: isWorldwide ? undefined : region.id });

  return (
    <>
      <View className="gap-3 px-gutter">
        <SearchInput label="Search by name or address" value={searchText} onChange={setSearchText} />
        <Button
          label={MapView ? 'Pick or add on the map' : 'Add a stadium'}
          icon={MapView ? 'map-outline' : 'add'}
          variant="tinted"
          size="small"
          onPress={onLocate}
        />
      </View>
      <PagedList
        // Each search starts at the top.
        key={query}
        query={stadiumsQuery}
        items={stadiumsQuery.data}
        header={
          <Section
            title={isWorldwide ? 'All regions' : region.name}
            className="-my-3"
            action={
              <TextButton
                label={isWorldwide ? 'Search my region' : 'Search all regions'}
                onPress={() => setIsWorldwide(!isWorldwide)}
              />
            }
          />
        }
        renderItem={(stadium) => (
          <StadiumCard stadium={stadium} origin={origin} onPress={() => onSelect(stadium)} />
        )}
        emptyState={
          <EmptyState
            icon="location-outline"
            title={query === '' ? 'No stadiums here yet' : 'No stadium found'}
            message="Add yours once, and everyone can use it."
          >
            <Button label="Add your stadium" icon="add" onPress={onLocate} />
          </EmptyState>
        }
      />
    </>
  );
}
