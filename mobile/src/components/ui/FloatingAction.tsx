import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The `bottomPadding` that lets a list's last row scroll above a `FloatingAction`. */
export const FLOATING_ACTION_CLEARANCE = 68;

type Props = { children: ReactNode };

/** Positions a button over the bottom right corner of a list. */
export function FloatingAction({ children }: Props): ReactNode {
  return <View className="absolute bottom-4 right-gutter">{children}</View>;
}
