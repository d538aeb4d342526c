import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, MAX_FONT_SCALE, useTheme } from '@shared/theme';

const variantClasses = {
  display: 'font-display text-[36px] leading-[44px] tracking-[-0.8px]',
  title: 'font-display text-[28px] leading-[34px] tracking-[-0.5px]',
  heading: 'font-display text-[21px] leading-[28px] tracking-[-0.2px]',
  rowTitle: 'font-heading text-[17px] leading-[23px]',
  body: 'font-regular text-[16px] leading-[22px]',
  // iOS picks a family's face by fontStyle, whereas Android would then fall back to its own font.
  bodyItalic: 'ios:italic font-italic text-[16px] leading-[22px]',
  bodyMedium: 'font-medium text-[16px] leading-[22px]',
  bodyStrong: 'font-semibold text-[16px] leading-[22px]',
  secondary: 'font-regular text-[14px] leading-[20px]',
  secondaryItalic: 'ios:italic font-italic text-[14px] leading-[20px]',
  secondaryMedium: 'font-medium text-[14px] leading-[20px]',
  secondaryStrong: 'font-semibold text-[14px] leading-[20px]',
  caption: 'font-regular text-[12px] leading-[16px]',
  captionStrong: 'font-semibold text-[12px] leading-[16px]',
  sectionLabel: 'font-semibold text-[12px] uppercase leading-[16px] tracking-[0.8px]',
};

export type TextVariant = keyof typeof variantClasses;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'text',
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(variantClasses[variant], className)}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
