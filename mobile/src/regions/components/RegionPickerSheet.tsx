import type { Region } from '@nearpost/domain';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { regionKeys } from '../queryKeys';
import { RegionSearch } from './RegionSearch';

type Props = {
  selectedRegionId: string | null | undefined;
  onSelect(regionId: string): void;
  onClose(): void;
};

export function RegionPickerSheet({ selectedRegionId, onSelect, onClose }: Props): ReactNode {
  const queryClient = useQueryClient();

  function selectRegion(region: Region): void {
    queryClient.setQueryData(regionKeys.detail(region.id), region);
    onSelect(region.id);
    onClose();
  }

  return (
    <Sheet title="Choose a region" isFullHeight onClose={onClose}>
      <RegionSearch selectedRegionId={selectedRegionId} onSelect={selectRegion} />
    </Sheet>
  );
}
