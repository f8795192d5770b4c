import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';

type Props = { title: string; subtitle?: string; value: boolean; onChange(value: boolean): void };

/** A row of a `RowGroup` that is one checkbox, for a choice that a button confirms later. */
export function CheckboxRow({ title, subtitle, value, onChange }: Props): ReactNode {
  const checkbox = (
    <Icon name={value ? 'checkbox' : 'square-outline'} size={26} color={value ? 'primary' : 'muted'} />
  );

  return (
    <Pressable
      role="checkbox"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="active:opacity-70"
    >
      <Row title={title} subtitle={subtitle} leading={checkbox} />
    </Pressable>
  );
}
