import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chrome } from '@/components/ui/Chrome';
import { Logo } from '@/components/ui/Logo';
import { NotificationBell } from '@/notifications';

import { RegionPill } from './RegionPill';

const MIN_REGULAR_WIDTH = 360;

type Props = { children?: ReactNode };

export function MatchesHeader({ children }: Props): ReactNode {
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return (
    <Chrome>
      <View className={isCompact ? 'flex-row items-center gap-1' : 'flex-row items-center gap-2.5'}>
        <View className="grow">
          <Logo />
        </View>
        <RegionPill isCompact={isCompact} />
        <NotificationBell />
      </View>
      {children}
    </Chrome>
  );
}
