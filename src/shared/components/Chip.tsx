import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  /** Shown while unselected; a selected chip shows a check mark. */
  icon?: IconName;
  className?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  className,
}: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'textSecondary';
  const displayedIcon = isSelected ? 'checkmark' : icon;
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={className}
    >
      <View
        className={clsx(
          'min-h-11 flex-row items-center justify-center gap-1.5 rounded-full px-4 py-2',
          isSelected ? 'bg-primary-tint' : 'bg-card',
        )}
      >
        {displayedIcon && <Icon name={displayedIcon} size={16} color={color} />}
        <Text variant="secondaryStrong" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}
