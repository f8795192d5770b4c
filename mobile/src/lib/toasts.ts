import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'notification';

type ToastOptions = { type: ToastType; title: string; body?: string; onPress?(): void };

export function showToast({ type, title, body, onPress }: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(body ? `${title}. ${body}` : title);
  Toast.show({
    type,
    text1: title,
    text2: body,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

export function showSuccessToast(title: string): void {
  showToast({ type: 'success', title });
}

export function showErrorToast(title: string): void {
  showToast({ type: 'error', title });
}
