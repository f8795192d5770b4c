import { clsx } from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/theme/ThemeScope';

import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE } from './Text';

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  icon?: IconName;
  /** An `IconButton` at the end of the box. */
  action?: ReactNode;
  isInvalid?: boolean;
};

/** The box of a text field, without a visible label. */
export function Input({
  label,
  icon,
  action,
  isInvalid,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-primary' : 'border-border';

  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-field border bg-surface pl-4',
        action ? 'pr-1' : 'pr-4',
        isInvalid ? 'border-danger' : validBorderClassName,
        className,
      )}
    >
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.muted}
        cursorColor={palette.primary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={clsx(
          'min-w-0 flex-1 py-3 font-regular text-[16px] text-text outline-none',
          inputProps.multiline ? 'min-h-24' : 'min-h-[50px]',
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {action}
    </View>
  );
}
