import { useEffect } from 'react';

import type { ScreenProps } from './routes';

/** The screen of the `SignIn` route. `AuthGate` renders it only after sign-in has succeeded. */
export function ReturnToTab({ navigation, route }: ScreenProps<'SignIn'>): null {
  const { returnTab } = route.params;
  useEffect(() => navigation.popTo('Tabs', { screen: returnTab }), [navigation, returnTab]);
  return null;
}
