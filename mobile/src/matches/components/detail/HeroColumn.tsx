import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';

type Props = {
  title: string;
  caption: string;
  onPress?(): void;
  /** A 56 dp image. */
  children: ReactNode;
};

/** The column on either side of the hero's start time. */
export function HeroColumn({ title, caption, onPress, children }: Props): ReactNode {
  const label = `${title}, ${caption}`;
  const content = (
    <>
      {children}
      <FittedText weight="bold" color="on-chrome" numberOfLines={2} className="pt-2 text-center">
        {title}
      </FittedText>
      <Text variant="caption" color="chrome-muted" className="text-center">
        {caption}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} className="flex-1 items-center">
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="flex-1 items-center active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
