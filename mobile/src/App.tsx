import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useQueryTriggers } from './api/useQueryTriggers';
import { ToastHost } from './components/ui/ToastHost';
import { AppNavigation } from './navigation/AppNavigation';
import { RealtimeProvider } from './realtime';
import { RecordsProvider } from './records';
import { RecordSyncProvider } from './recordSync';
import { type Services, ServicesContext } from './services';
import { SessionProvider } from './session';
import { FONT_ASSETS } from './theme/fonts';
import { ThemeScope } from './theme/ThemeScope';

// AppNavigation hides the splash screen when the first screen is ready.
void SplashScreen.preventAutoHideAsync();

type Props = { services: Services };

export function App({ services }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useQueryTriggers(services.connectivityMonitor);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeScope className="flex-1">
              <StatusBar style="light" />
              <SessionProvider>
                <RealtimeProvider>
                  <RecordsProvider>
                    <RecordSyncProvider>
                      <AppNavigation />
                    </RecordSyncProvider>
                  </RecordsProvider>
                </RealtimeProvider>
              </SessionProvider>
              <ToastHost />
            </ThemeScope>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
