import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';

import { GridCell } from './GridCell';

type Props = {
  title: string;
  /** The grid offers the multiples of `step` below `limit`, each as two digits. */
  limit: number;
  step: number;
  value: string;
  onChange(value: string): void;
};

export function NumberGrid({ title, limit, step, value, onChange }: Props): ReactNode {
  const options = Array.from({ length: limit / step }, (_, index) => String(index * step).padStart(2, '0'));
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap">
        {options.map((option) => (
          <GridCell
            key={option}
            text={option}
            label={`${title} ${option}`}
            columnCount={6}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Section>
  );
}
