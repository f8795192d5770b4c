import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { renderHookAsync } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useBottomInset } from '../ui/useBottomInset';

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

it.each([
  { tabBarHeight: undefined, expectedInset: INSETS.bottom },
  { tabBarHeight: 92, expectedInset: 0 },
])(
  'returns $expectedInset when the tab bar height is $tabBarHeight',
  async ({ tabBarHeight, expectedInset }) => {
    const wrapper = ({ children }: PropsWithChildren) => (
      <SafeAreaInsetsContext value={INSETS}>
        <BottomTabBarHeightContext value={tabBarHeight}>{children}</BottomTabBarHeightContext>
      </SafeAreaInsetsContext>
    );

    const { result } = await renderHookAsync(useBottomInset, { wrapper });

    expect(result.current).toBe(expectedInset);
  },
);
