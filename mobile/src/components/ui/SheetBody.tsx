import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP } from '@/theme/measures';

/** Space above the focused input for its label. */
const LABEL_CLEARANCE = 40;

type Props = { children: ReactNode };

/** The scrolling content of a `Sheet`. When the keyboard shortens it, it scrolls to the focused input. */
export function SheetBody({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      <View ref={contentRef} className="gap-3 px-gutter" style={{ paddingBottom: insets.bottom + GAP }}>
        {children}
      </View>
    </ScrollView>
  );
}
