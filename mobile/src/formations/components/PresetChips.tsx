import { FORMATION_PRESETS, type FormationPreset, type Sport } from '@nearpost/domain';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { ChoiceChips } from '@/components/ui/ChoiceChips';

type Props = { sport: Sport; value: FormationPreset; onChange(preset: FormationPreset): void };

export function PresetChips({ sport, value, onChange }: Props): ReactNode {
  const options = FORMATION_PRESETS[sport].map((preset) => ({ value: preset, label: preset }));
  const scrollViewRef = useRef<ScrollView>(null);

  /** The chips are of similar widths, so an estimate is enough to bring the saved preset into view. */
  function scrollToValue(contentWidth: number): void {
    const valueIndex = options.findIndex((option) => option.value === value);
    const chipWidth = contentWidth / options.length;
    scrollViewRef.current?.scrollTo({ x: Math.max(valueIndex - 2, 0) * chipWidth });
  }

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onContentSizeChange={scrollToValue}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-gutter py-2.5"
      >
        <ChoiceChips label="Preset" options={options} value={value} onChange={onChange} />
      </ScrollView>
    </View>
  );
}
