import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from './ChoiceChip';
import type { SingleChoiceProps } from './options';

export function ChoiceChips<Value>({ label, options, value, onChange }: SingleChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <ChoiceChip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
