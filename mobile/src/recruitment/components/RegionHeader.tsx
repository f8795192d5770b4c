import { type ReactNode, useState } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconButton } from '@/components/ui/IconButton';
import { RegionPickerSheet, useRegion } from '@/regions';

type Props = {
  title: string;
  regionId: string | undefined;
  onRegionChange(regionId: string): void;
  children?: ReactNode;
};

/** The header of a list that is filtered by region. */
export function RegionHeader({ title, regionId, onRegionChange, children }: Props): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: region } = useRegion(regionId);

  return (
    <>
      <DetailHeader
        title={title}
        subtitle={region && `${region.name}, ${region.countryName}`}
        action={
          <IconButton icon="location-outline" label="Change region" onPress={() => setIsPickerOpen(true)} />
        }
      >
        {children}
      </DetailHeader>
      {isPickerOpen && (
        <RegionPickerSheet
          selectedRegionId={regionId}
          onSelect={onRegionChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
