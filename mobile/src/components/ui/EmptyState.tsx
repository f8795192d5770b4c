import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { useIsNarrowScreen } from './useIsNarrowScreen';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons for the next action. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View className={clsx('items-center gap-4 px-gutter', isNarrowScreen ? 'py-4' : 'py-10')}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View className="gap-1">
        <Text role="heading" variant="header" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      <View className="w-full max-w-72 gap-2">{children}</View>
    </View>
  );
}
