import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE, useTheme } from '@shared/theme';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
}

/** An input without a frame, with the theme's font, placeholder, cursor and keyboard. */
export function TextInput({ className, style, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      className={clsx('font-regular text-[16px] text-text', className)}
      style={[{ outlineWidth: 0, outlineStyle: 'solid' }, style]}
      {...props}
    />
  );
}
