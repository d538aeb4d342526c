import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorToken, MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, useTheme } from '@shared/theme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';

export type ButtonVariant = 'primary' | 'tinted' | 'secondary' | 'danger' | 'plain';

interface ButtonAppearance {
  backgroundClass: string;
  foreground: ColorToken;
}

const appearances: Record<ButtonVariant | 'disabled', ButtonAppearance> = {
  primary: { backgroundClass: 'bg-button-to', foreground: 'onPrimary' },
  tinted: { backgroundClass: 'bg-primary-tint', foreground: 'primary' },
  secondary: { backgroundClass: 'bg-fill', foreground: 'text' },
  danger: { backgroundClass: 'bg-danger-tint', foreground: 'danger' },
  plain: { backgroundClass: 'bg-transparent', foreground: 'primary' },
  disabled: { backgroundClass: 'bg-fill', foreground: 'textSecondary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Uses the 44 dp height of a button in a row. */
  isCompact?: boolean;
  /** Is compact, and limits the label's font scale like the header's title. */
  isInHeader?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isInHeader = false,
  isCompact = isInHeader,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { backgroundClass, foreground } = appearances[isDisabled ? 'disabled' : variant];
  const hasGradient = variant === 'primary' && !isDisabled;
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={className}
    >
      <View
        className="rounded-full"
        style={hasGradient && { boxShadow: `0 6px 18px ${colors.glow}` }}
      >
        <View
          className={clsx(
            'flex-row items-center justify-center gap-2 overflow-hidden rounded-full py-2',
            isCompact ? 'min-h-11 px-4' : 'min-h-[54px] px-6',
            backgroundClass,
          )}
        >
          {hasGradient && <Gradient from={colors.buttonFrom} to={colors.buttonTo} />}
          {isLoading ? (
            <Spinner color={foreground} />
          ) : (
            icon && <Icon name={icon} size={18} color={foreground} />
          )}
          <Text
            variant="bodyStrong"
            color={foreground}
            maxFontSizeMultiplier={isInHeader ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
      </View>
    </PressableScale>
  );
}
