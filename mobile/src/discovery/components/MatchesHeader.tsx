import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chrome } from '@/components/ui/Chrome';
import { Logo } from '@/components/ui/Logo';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { NotificationBell } from '@/notifications';

import { RegionPill } from './RegionPill';

type Props = { children?: ReactNode };

export function MatchesHeader({ children }: Props): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Chrome>
      <View className="flex-row items-center gap-2.5">
        <View className="grow">
          <Logo isMarkOnly={isNarrowScreen} />
        </View>
        <RegionPill />
        <NotificationBell />
      </View>
      {children}
    </Chrome>
  );
}
