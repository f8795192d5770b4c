import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { SingleChoiceProps } from './options';
import { Text } from './Text';

/** Underlined tabs along the bottom edge of a `TabHeader` or `DetailHeader`. */
export function HeaderTabs<Value>({ label, options, value, onChange }: SingleChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} className="-mb-4 -mt-2 flex-row gap-5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 min-w-11 shrink items-center justify-center border-b-2 active:opacity-70',
              isSelected ? 'border-accent' : 'border-chrome',
            )}
          >
            <Text weight="semibold" color={isSelected ? 'accent' : 'chrome-muted'} numberOfLines={1}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
