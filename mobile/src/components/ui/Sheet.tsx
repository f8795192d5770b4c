import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/lib/useBackHandler';
import { GAP, GUTTER, MOTION_DURATION_MS } from '@/theme/measures';

import { IconButton } from './IconButton';
import { useSheetRegistration } from './SheetHost';
import { Text } from './Text';

type Props = {
  title: string;
  onClose(): void;
  /** Takes the full height, and leaves scrolling and padding to `children`, such as a `PagedList`. */
  isFullHeight?: boolean;
  children: ReactNode;
};

/**
 * A modal sheet, open while it is mounted. It uses a portal, because iOS cannot present a picker or a
 * second sheet while a native modal closes, and toasts would appear behind one. A portal delivers props
 * one render late: keep a text input's state in a component inside the sheet, as `TextField` does.
 */
export function Sheet({ title, onClose, isFullHeight = false, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  useSheetRegistration();
  useBackHandler(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="absolute inset-0 overflow-hidden"
      >
        <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden onPress={() => onClose()} className="flex-1 bg-scrim" />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={[styles.frame, { marginTop: insets.top + GUTTER }]}>
          <Animated.View
            entering={SlideInDown.duration(MOTION_DURATION_MS)}
            style={isFullHeight ? styles.fullPanel : styles.panel}
          >
            <View className="shrink grow rounded-t-hero border-t border-border bg-background">
              <View className="flex-row items-center gap-3 px-gutter pb-2 pt-4">
                <Text role="heading" variant="title" className="flex-1">
                  {title}
                </Text>
                <IconButton variant="inset" icon="close" label="Close" onPress={onClose} />
              </View>
              {isFullHeight ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                  <View className="gap-3 px-gutter" style={{ paddingBottom: insets.bottom + GAP }}>
                    {children}
                  </View>
                </ScrollView>
              )}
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
