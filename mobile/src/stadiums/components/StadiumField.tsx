import type { Stadium } from '@nearpost/domain';
import { type ReactNode, useState } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import { useSelectedRegion } from '@/regions';
import { useCurrentUser } from '@/session';

import { StadiumPickerSheet } from './StadiumPickerSheet';

type Props = { value: Stadium | null; error?: string; onChange(stadium: Stadium): void };

export function StadiumField({ value, error, onChange }: Props): ReactNode {
  const { homeRegion } = useCurrentUser();
  const { region: selectedRegion } = useSelectedRegion();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label="Stadium"
        icon="location-outline"
        value={value?.name}
        placeholder="Choose a stadium"
        hint={value?.address}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <StadiumPickerSheet
          regionId={value?.region ?? selectedRegion?.id ?? homeRegion}
          onSelect={(stadium) => {
            onChange(stadium);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
