import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { SingleChoiceProps } from './options';
import { Text } from './Text';

type Props<Value> = SingleChoiceProps<Value> & { className?: string };

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  className,
}: Props<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-button bg-primary-tint px-1', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 shrink grow py-1 active:opacity-70"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[10px] px-0.5',
                isSelected ? 'bg-primary' : 'bg-primary-tint',
              )}
            >
              <Text
                variant="label"
                color={isSelected ? 'on-primary' : 'primary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
