import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RegionPickerSheet, useSelectedRegion } from '@/regions';

export function RegionPill(): ReactNode {
  const { region, selectRegion } = useSelectedRegion();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={region ? `Region: ${region.name}` : 'Region'}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1 rounded-full bg-chrome-inset px-3 active:opacity-70"
      >
        <Icon name="location" size={16} color="accent" />
        <Text weight="semibold" color="on-chrome" numberOfLines={1} className="shrink">
          {region?.name ?? 'Region'}
        </Text>
        <Icon name="chevron-down" size={14} color="on-chrome" />
      </Pressable>
      {isPickerOpen && (
        <RegionPickerSheet
          selectedRegionId={region?.id}
          onSelect={selectRegion}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
