import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/theme/ThemeScope';

/** Builds a pull-to-refresh control whose spinner shows for a pull only, not for a background refetch. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
      onRefresh={() => {
        // An offline refetch stays paused until reconnection.
        setIsRefreshing(onlineManager.isOnline());
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
