import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chrome } from '@/components/ui/Chrome';
import { Logo } from '@/components/ui/Logo';
import { NotificationBell } from '@/notifications';

import { RegionPill } from './RegionPill';

/** On a narrower screen the wordmark would truncate the region's name. */
const MIN_WORDMARK_SCREEN_WIDTH = 360;

type Props = { children?: ReactNode };

export function MatchesHeader({ children }: Props): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Chrome>
      <View className="flex-row items-center gap-2.5">
        <View className="grow">
          <Logo isMarkOnly={width < MIN_WORDMARK_SCREEN_WIDTH} />
        </View>
        <RegionPill />
        <NotificationBell />
      </View>
      {children}
    </Chrome>
  );
}
