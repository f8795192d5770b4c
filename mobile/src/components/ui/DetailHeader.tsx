import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chrome } from './Chrome';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  subtitle?: string;
  /** One `IconButton`. */
  action?: ReactNode;
  /** Replaces the default of leaving the screen. */
  onBack?(): void;
  isHero?: boolean;
  children?: ReactNode;
};

/** The header of a screen that is pushed on the stack. */
export function DetailHeader({ title, subtitle, action, onBack, isHero, children }: Props): ReactNode {
  const navigation = useNavigation();

  return (
    <Chrome isHero={isHero}>
      <View className="flex-row items-center gap-3">
        <IconButton icon="chevron-back" label="Back" onPress={onBack ?? navigation.goBack} />
        <View className="flex-1">
          <Text role="heading" variant="header" color="on-chrome" numberOfLines={1} className="text-center">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="chrome-muted" numberOfLines={1} className="text-center">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View className="w-11">{action}</View>
      </View>
      {children}
    </Chrome>
  );
}
