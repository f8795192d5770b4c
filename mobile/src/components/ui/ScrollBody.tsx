import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER } from '@/theme/measures';

import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** Space above the keyboard for a `BottomBar` and the focused field's error. */
const KEYBOARD_CLEARANCE = 130;

type Props = { onRefresh?(): Promise<unknown>; children: ReactNode };

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollBody({ onRefresh, children }: Props): ReactNode {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      style={{ flex: 1 }}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View className="gap-3 px-gutter pt-4" style={{ paddingBottom: GUTTER + bottomInset }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
