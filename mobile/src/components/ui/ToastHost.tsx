import type { ReactNode } from 'react';
import { Easing, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { ToastType } from '@/lib/toasts';
import { MOTION_DURATION_MS } from '@/theme/measures';
import type { ColorToken } from '@/theme/palettes';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type ToastParams = ToastConfigParams<unknown>;

/** Only as wide as its text, so that the header's Back button stays reachable after a save. */
function renderStatusToast(
  { text1, isVisible, onPress }: ToastParams,
  icon: IconName,
  color: ColorToken,
): ReactNode {
  return (
    <View aria-hidden={!isVisible} className="mx-16">
      <Pressable
        role="alert"
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-2 rounded-row border border-outline bg-surface px-3.5 py-2.5 active:opacity-90"
      >
        <Icon name={icon} color={color} />
        <Text weight="semibold" className="shrink">
          {text1}
        </Text>
      </Pressable>
    </View>
  );
}

function renderNotificationToast({ text1, text2, isVisible, onPress }: ToastParams): ReactNode {
  return (
    <View aria-hidden={!isVisible} className="w-full px-3">
      <Pressable
        role="alert"
        onPress={onPress}
        className="flex-row items-center gap-3 rounded-row border border-outline bg-surface p-2.5 active:opacity-90"
      >
        <IconTile icon="notifications" tone="accent" />
        <View className="flex-1">
          <Text weight="semibold">{text1}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {text2}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}

const RENDERERS: Record<ToastType, (params: ToastParams) => ReactNode> = {
  success: (params) => renderStatusToast(params, 'checkmark-circle', 'primary'),
  error: (params) => renderStatusToast(params, 'alert-circle', 'danger'),
  notification: renderNotificationToast,
};

/** The default spring diverges when the wall clock moves backward during the animation. */
const ANIMATION_CONFIG = {
  type: 'timing',
  duration: MOTION_DURATION_MS,
  easing: Easing.out(Easing.quad),
} as const;

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={RENDERERS} animationConfig={ANIMATION_CONFIG} topOffset={insets.top + 4} />;
}
