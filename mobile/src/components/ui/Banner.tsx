import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { type Tone, TONES } from './tones';

type Props = {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  className?: string;
};

export function Banner({ icon, message, tone = 'accent', action, className }: Props): ReactNode {
  const { className: toneClassName, color } = TONES[tone];

  return (
    <View
      className={clsx(
        'min-h-11 flex-row items-center gap-2.5 rounded-button px-3.5',
        toneClassName,
        className,
      )}
    >
      <Icon name={icon} size={18} color={color} />
      <Text aria-live="polite" variant="label" color={color} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && <TextButton label={action.label} color={color} onPress={action.onPress} />}
    </View>
  );
}
