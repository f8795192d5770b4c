import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeScope';

type Props = { color?: ColorToken; className?: string };

export function Spinner({ color = 'primary', className }: Props): ReactNode {
  const palette = usePalette();
  return <ActivityIndicator color={palette[color]} className={className} />;
}
