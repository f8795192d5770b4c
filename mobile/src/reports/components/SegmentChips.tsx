import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { SingleChoiceProps } from '@/components/ui/options';

/** Compact chips for a card's title line. Each touch target extends beyond its chip. */
export function SegmentChips<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-x-1">
      {options.map((option) => (
        <Pressable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-11 min-w-11 justify-center active:opacity-70"
        >
          <Chip
            label={option.label}
            tone={option.value === value ? 'primary' : 'neutral'}
            className={`justify-center border ${option.value === value ? 'border-primary' : 'border-transparent'}`}
          />
        </Pressable>
      ))}
    </View>
  );
}
