import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text, TEXT_VARIANTS, type TextProps } from './Text';

/** A shorter word fits the narrowest column, so it is not measured. */
const MIN_LONG_WORD_LENGTH = 9;
const MIN_FONT_SCALE = 0.8;

/** Skips scripts without letter case, such as Japanese, where a line can end after any character. */
function findLongWords(text: string): string[] {
  const words = text.match(/[^\s-]+-?/g) ?? [];
  return words.filter(
    (word) => word.length >= MIN_LONG_WORD_LENGTH && word.toLowerCase() !== word.toUpperCase(),
  );
}

type Props = Omit<TextProps, 'children' | 'style'> & { children: string };

/**
 * Wrapping text, for names in a column, that shrinks until its widest word fits on a line. If that would be
 * too small to read, it is truncated to one line instead. `adjustsFontSizeToFit` accepts a broken word.
 */
export function FittedText({ children, variant = 'body', ...textProps }: Props): ReactNode {
  const [columnWidth, setColumnWidth] = useState(0);
  const [wordWidth, setWordWidth] = useState(0);
  const longWords = findLongWords(children);

  if (longWords.length === 0) {
    return (
      <Text variant={variant} {...textProps}>
        {children}
      </Text>
    );
  }

  function getFitProps(): TextProps {
    if (wordWidth < columnWidth || columnWidth === 0) return {};
    // Layout rounds widths, so the word gets 1 dp of margin.
    const fontScale = columnWidth / (wordWidth + 1);
    if (fontScale < MIN_FONT_SCALE) return { numberOfLines: 1 };
    return { style: { fontSize: Math.floor(TEXT_VARIANTS[variant].fontSize * fontScale) } };
  }

  return (
    <View className="self-stretch" onLayout={({ nativeEvent }) => setColumnWidth(nativeEvent.layout.width)}>
      <Text variant={variant} {...textProps} {...getFitProps()}>
        {children}
      </Text>
      {columnWidth > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute bottom-0 right-0 w-[2000px] items-start opacity-0"
        >
          <Text
            variant={variant}
            weight={textProps.weight}
            onLayout={({ nativeEvent }) => setWordWidth(nativeEvent.layout.width)}
          >
            {longWords.join('\n')}
          </Text>
        </View>
      )}
    </View>
  );
}
