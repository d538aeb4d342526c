import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorToken, useTheme } from '@shared/theme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const backgroundClasses = {
  plain: 'bg-transparent',
  filled: 'bg-fill',
  tinted: 'bg-primary-tint',
  primary: 'bg-button-to',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof backgroundClasses;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'primary',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableScale aria-label={label} disabled={isDisabled} onPress={onPress}>
      <View
        className={clsx(
          'size-11 items-center justify-center overflow-hidden rounded-full',
          backgroundClasses[variant],
          isDisabled && 'opacity-40',
        )}
      >
        {variant === 'primary' && <Gradient from={colors.buttonFrom} to={colors.buttonTo} />}
        <View>
          <Icon name={icon} size={variant === 'plain' ? 24 : 22} color={color} />
        </View>
      </View>
    </PressableScale>
  );
}
