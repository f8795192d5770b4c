import { type ReactNode, useState } from 'react';

import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';

import { useRegion } from '../hooks';
import { RegionPickerSheet } from './RegionPickerSheet';

type Props = FieldProps & { value: string | null | undefined; onChange(regionId: string): void };

export function RegionField({ value, onChange, ...fieldProps }: Props): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: region } = useRegion(value);

  return (
    <>
      <SelectField
        {...fieldProps}
        icon="location-outline"
        value={region && `${region.name}, ${region.countryName}`}
        placeholder={value ? 'Loading…' : 'Choose a region'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <RegionPickerSheet
          selectedRegionId={value}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
