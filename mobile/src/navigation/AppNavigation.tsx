import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { DeletionCleanup } from '@/accountDeletion';
import { SelectedDateProvider } from '@/discovery';
import { NotificationListener } from '@/notifications';
import { useSession } from '@/session';
import { usePalette } from '@/theme/ThemeScope';

import { LINKING } from './linking';
import { RootStack } from './RootStack';

export function AppNavigation(): ReactNode {
  const { user } = useSession();
  const { background } = usePalette();

  return (
    <NavigationContainer
      linking={LINKING}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onReady={SplashScreen.hide}
    >
      <SelectedDateProvider>
        <RootStack />
      </SelectedDateProvider>
      {user ? <NotificationListener key={user.id} /> : <DeletionCleanup />}
    </NavigationContainer>
  );
}
