import { FORMATION_PRESETS, type FormationPreset, type Sport } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ChoiceChips } from '@/components/ui/ChoiceChips';

type Props = { sport: Sport; value: FormationPreset; onChange(preset: FormationPreset): void };

export function PresetChips({ sport, value, onChange }: Props): ReactNode {
  const options = FORMATION_PRESETS[sport].map((preset) => ({ value: preset, label: preset }));

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-gutter py-2.5"
      >
        <ChoiceChips label="Preset" options={options} value={value} onChange={onChange} />
      </ScrollView>
    </View>
  );
}
