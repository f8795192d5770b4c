import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps content above the home indicator. It is 0 in a tab, whose bar has that padding. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return isInTab ? 0 : insets.bottom;
}
