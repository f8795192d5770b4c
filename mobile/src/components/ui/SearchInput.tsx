import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { Input } from './Input';

type Props = {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange(value: string): void;
};

export function SearchInput({ label, value, onChange }: Props): ReactNode {
  return (
    <Input
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCorrect={false}
      returnKeyType="search"
      action={
        value !== '' && (
          <IconButton variant="plain" icon="close-circle" label="Clear" onPress={() => onChange('')} />
        )
      }
    />
  );
}
