import { type Position, POSITION_LABELS, positionSchema, type Sport } from '@nearpost/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from './ChoiceChip';
import { Field, type FieldProps } from './Field';

type Props = FieldProps & { sport?: Sport; value: Position[]; onChange(positions: Position[]): void };

export function PositionsField({ sport = 'soccer', value, onChange, ...fieldProps }: Props): ReactNode {
  function togglePosition(position: Position): void {
    onChange(value.includes(position) ? value.filter((other) => other !== position) : [...value, position]);
  }

  return (
    <Field {...fieldProps}>
      <View className="flex-row flex-wrap gap-2">
        {positionSchema.options.map((position) => (
          <View key={position} className="basis-[45%] grow">
            <ChoiceChip
              role="checkbox"
              label={POSITION_LABELS[sport][position]}
              isSelected={value.includes(position)}
              onPress={() => togglePosition(position)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
