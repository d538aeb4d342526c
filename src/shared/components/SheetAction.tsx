import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SheetActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

export function SheetAction({
  icon,
  label,
  onPress,
  isDestructive = false,
}: SheetActionProps): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3.5 px-5 py-2 active:bg-fill"
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="bodyMedium" color={color} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
