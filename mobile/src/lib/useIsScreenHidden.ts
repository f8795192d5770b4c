import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/**
 * Whether the caller is in an unselected tab or a covered stack screen. Unlike `useIsFocused`, it also works
 * above the NavigationContainer.
 */
export function useIsScreenHidden(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      navigation?.addListener('focus', onChange);
      navigation?.addListener('blur', onChange);
      return () => {
        navigation?.removeListener('focus', onChange);
        navigation?.removeListener('blur', onChange);
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation !== undefined && !navigation.isFocused());
}
