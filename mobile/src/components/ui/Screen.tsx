import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OFFLINE_MESSAGE } from '@/api/errors';
import { useIsOnline } from '@/api/useIsOnline';

import { Banner } from './Banner';

type Props = { header: ReactNode; children: ReactNode };

/** The frame of every screen: its header, the offline banner, then its body and `BottomBar`. */
export function Screen({ header, children }: Props): ReactNode {
  const isOnline = useIsOnline();

  return (
    <View className="flex-1 bg-background">
      {header}
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message={`${OFFLINE_MESSAGE}. Showing what’s saved.`}
          className="mx-gutter mb-1 mt-3"
        />
      )}
      {children}
    </View>
  );
}
