import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = FieldProps & {
  value: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress(): void;
};

/** A field whose value is chosen in a sheet or a system picker. */
export function SelectField({ value, placeholder, icon, onPress, ...fieldProps }: Props): ReactNode {
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        className={clsx(
          'min-h-[52px] flex-row items-center gap-2.5 rounded-field border bg-surface px-4 active:opacity-70',
          fieldProps.error ? 'border-danger' : 'border-border',
        )}
      >
        <Icon name={icon} color="muted" />
        <Text
          variant="cardTitle"
          weight="regular"
          color={value ? 'text' : 'muted'}
          numberOfLines={2}
          className="flex-1 py-2"
        >
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Pressable>
    </Field>
  );
}
