import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP } from '@/theme/measures';

type Props = { children: ReactNode };

/** Holds a screen's main action above the home indicator, or above the keyboard while it is open. */
export function BottomBar({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="gap-2 border-t border-border bg-surface px-gutter pt-3"
        style={{ paddingBottom: insets.bottom + GAP }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
