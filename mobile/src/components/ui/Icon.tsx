import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorToken } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeScope';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
