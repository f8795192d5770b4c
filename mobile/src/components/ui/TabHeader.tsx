import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chrome } from './Chrome';
import { Text } from './Text';

type Props = { title: string; action?: ReactNode; isHero?: boolean; children?: ReactNode };

/** The header of a bottom tab's screen. */
export function TabHeader({ title, action, isHero, children }: Props): ReactNode {
  return (
    <Chrome isHero={isHero}>
      <View className="min-h-11 flex-row items-center gap-2.5">
        <Text role="heading" variant="pageTitle" color="on-chrome" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Chrome>
  );
}
