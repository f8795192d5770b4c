import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { ToastType } from '@/lib/toasts';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

type ToastParams = ToastConfigParams<unknown>;

function renderToast(
  { text1, text2, isVisible, onPress }: ToastParams,
  icon: IconName,
  tone: Tone,
): ReactNode {
  return (
    <View aria-hidden={!isVisible} className="w-full px-3">
      <Pressable
        role="alert"
        onPress={onPress}
        className="flex-row items-center gap-3 rounded-row border border-outline bg-surface p-2.5 active:opacity-90"
      >
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1">
          <Text weight="semibold">{text1}</Text>
          {text2 ? (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {text2}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </View>
  );
}

const RENDERERS: Record<ToastType, (params: ToastParams) => ReactNode> = {
  success: (params) => renderToast(params, 'checkmark-circle', 'primary'),
  error: (params) => renderToast(params, 'alert-circle', 'danger'),
  notification: (params) => renderToast(params, 'notifications', 'accent'),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={RENDERERS} topOffset={insets.top + 4} />;
}
