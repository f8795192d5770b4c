import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from './Icon';
import { Row } from './Row';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
};

/** A row of a `RowGroup` that is one switch, so that its whole width is the touch target. */
export function SwitchRow({ title, subtitle, icon, value, onChange, isDisabled = false }: Props): ReactNode {
  const track = (
    <View
      className={clsx(
        'h-[31px] w-[51px] justify-center rounded-full px-0.5',
        value ? 'items-end bg-primary' : 'items-start bg-outline',
      )}
    >
      <View className="h-[27px] w-[27px] rounded-full bg-on-chrome" />
    </View>
  );

  return (
    <Pressable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="active:opacity-70"
    >
      <Row title={title} subtitle={subtitle} icon={icon} trailing={track} />
    </Pressable>
  );
}
