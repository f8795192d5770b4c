import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { buildStorageKey } from '@/lib/storageKeys';
import { ThemeScope } from '@/theme/ThemeScope';

import { devServices } from './devServices';
import { DevMenu } from './menu/DevMenu';
import { DEMO_REGION_ID } from './server/demo/testLogins';

/** A guest normally starts in the device's time zone, where the demo has no matches. */
async function selectDemoRegion(): Promise<void> {
  const storageKey = buildStorageKey(null, 'selectedRegionId');
  if (!(await AsyncStorage.getItem(storageKey))) {
    await AsyncStorage.setItem(storageKey, JSON.stringify(DEMO_REGION_ID));
  }
}

export function DevApp(): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    void selectDemoRegion().then(() => setLaunchCount(1));
  }, []);

  return (
    <SafeAreaProvider>
      <ThemeScope className="flex-1 overflow-hidden">
        {launchCount > 0 && <App key={launchCount} services={devServices} />}
        <DevMenu onRestartApp={() => setLaunchCount((count) => count + 1)} />
      </ThemeScope>
    </SafeAreaProvider>
  );
}
