import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '@/theme/ThemeScope';

import { Stripes } from './Stripes';

type Props = {
  /** Rounds the bottom corners. */
  isHero?: boolean;
  children: ReactNode;
};

/** The striped area at the top of a screen. Its content uses the dark palette in both color schemes. */
export function Chrome({ isHero, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <ThemeScope isAlwaysDark className={clsx('overflow-hidden', isHero && 'rounded-b-hero')}>
      <Stripes />
      <View className="gap-3.5 px-gutter pb-4" style={{ paddingTop: insets.top + 10 }}>
        {children}
      </View>
    </ThemeScope>
  );
}
