import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { ColorToken } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeScope';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

const VARIANTS = {
  display: { className: 'text-[32px] leading-[40px]', weight: 'extrabold' },
  pageTitle: { className: 'text-[26px] leading-[34px]', weight: 'extrabold' },
  title: { className: 'text-[21px] leading-[28px]', weight: 'bold' },
  header: { className: 'text-[18px] leading-[24px]', weight: 'bold' },
  cardTitle: { className: 'text-[16px] leading-[22px]', weight: 'bold' },
  body: { className: 'text-[14px] leading-[20px]', weight: 'regular' },
  label: { className: 'text-[13px] leading-[18px]', weight: 'semibold' },
  caption: { className: 'text-[12px] leading-[17px]', weight: 'regular' },
  sectionLabel: { className: 'text-[12px] leading-[17px] uppercase tracking-[2px]', weight: 'semibold' },
  micro: { className: 'text-[11px] leading-[15px]', weight: 'semibold' },
} as const;

export const MAX_FONT_SCALE = 1.6;

type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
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
}: Props): ReactNode {
  const palette = usePalette();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(
        VARIANTS[variant].className,
        WEIGHT_CLASSES[weight ?? VARIANTS[variant].weight],
        className,
      )}
      // NativeWind mutates a style array, and React Compiler would reuse that array in the next render.
      style={StyleSheet.flatten([{ color: palette[color], fontVariant: ['tabular-nums'] }, style])}
      {...textProps}
    />
  );
}
