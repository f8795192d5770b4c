import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type Props = {
  title: string;
  /** A `TextButton` at the end of the label's line. */
  action?: ReactNode;
  className?: string;
  /** Omitted when the section heads the rows of a virtualized list. */
  children?: ReactNode;
};

export function Section({ title, action, className, children }: Props): ReactNode {
  return (
    <View className={clsx('gap-2.5 pt-1.5', className)}>
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="sectionLabel" color="muted" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
