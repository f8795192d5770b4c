import { type Position, POSITION_LABELS, positionSchema } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Field } from '@/components/ui/Field';

type Props = { value: Position[]; onChange(positions: Position[]): void };

export function PositionsField({ value, onChange }: Props): ReactNode {
  function togglePosition(position: Position): void {
    onChange(value.includes(position) ? value.filter((other) => other !== position) : [...value, position]);
  }

  return (
    <Field label="Preferred positions" hint="Choose any that you’re happy to play.">
      <View className="flex-row flex-wrap gap-2">
        {positionSchema.options.map((position) => (
          <View key={position} className="min-w-[45%] grow">
            <ChoiceChip
              role="checkbox"
              label={POSITION_LABELS.soccer[position]}
              isSelected={value.includes(position)}
              onPress={() => togglePosition(position)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
