import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeScope';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 40, weight: 'extrabold' },
  pageTitle: { fontSize: 26, lineHeight: 34, weight: 'extrabold' },
  title: { fontSize: 21, lineHeight: 28, weight: 'bold' },
  header: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  cardTitle: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  label: { fontSize: 13, lineHeight: 18, weight: 'semibold' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'regular' },
  sectionLabel: { fontSize: 12, lineHeight: 17, weight: 'semibold' },
  micro: { fontSize: 11, lineHeight: 15, weight: 'semibold' },
} as const;

export const MAX_FONT_SCALE = 1.6;

export type TextProps = NativeTextProps & {
  variant?: keyof typeof TEXT_VARIANTS;
  /** Overrides the variant's weight. */
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorToken;
};

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  className,
  style,
  ...textProps
}: TextProps): ReactNode {
  const palette = usePalette();
  const { weight: variantWeight, ...sizeStyle } = TEXT_VARIANTS[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(
        WEIGHT_CLASSES[weight ?? variantWeight],
        variant === 'sectionLabel' && 'uppercase tracking-[2px]',
        className,
      )}
      // NativeWind mutates a style array, and React Compiler would reuse that array in the next render.
      style={StyleSheet.flatten([sizeStyle, { color: palette[color], fontVariant: ['tabular-nums'] }, style])}
      {...textProps}
    />
  );
}
