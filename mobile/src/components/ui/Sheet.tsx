import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/lib/useBackHandler';
import { GUTTER, MOTION_DURATION_MS } from '@/theme/measures';

import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { SheetBody } from './SheetBody';
import { useSheetRegistration } from './SheetHost';

type Props = {
  title: string;
  onClose(): void;
  /** Returns to the previous step of a sheet that has several. */
  onBack?(): void;
  /** Takes the full height, and leaves scrolling and padding to `children`, such as a `PagedList`. */
  isFullHeight?: boolean;
  children: ReactNode;
};

/**
 * A modal sheet, open while it is mounted. It uses a portal, because iOS cannot present a picker or a
 * second sheet while a native modal closes, and toasts would appear behind one. A portal delivers props
 * one render late: keep a text input's state in a component inside the sheet, as `TextField` does.
 */
export function Sheet({ title, onClose, onBack, isFullHeight = false, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { isCovered } = useSheetRegistration();
  useBackHandler(onBack ?? onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="absolute inset-0 overflow-hidden"
      >
        <Animated.View
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <Pressable aria-hidden onPress={() => onClose()} className="flex-1 bg-scrim" />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home indicator, and the content's padding for it.
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, { marginTop: insets.top + GUTTER }]}
        >
          <Animated.View
            entering={SlideInDown.duration(MOTION_DURATION_MS)}
            exiting={SlideOutDown.duration(MOTION_DURATION_MS)}
            style={isFullHeight ? styles.fullPanel : styles.panel}
          >
            <View className="shrink grow rounded-t-hero border-t border-border bg-background">
              <View className="flex-row items-center gap-3 px-gutter pb-2 pt-4">
                {onBack && <IconButton variant="inset" icon="chevron-back" label="Back" onPress={onBack} />}
                <View className="flex-1">
                  <FittedText role="heading" variant="title">
                    {title}
                  </FittedText>
                </View>
                <IconButton variant="inset" icon="close" label="Close" onPress={onClose} />
              </View>
              {isFullHeight ? <View className="flex-1">{children}</View> : <SheetBody>{children}</SheetBody>}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1 },
  fullPanel: { flex: 1 },
});
