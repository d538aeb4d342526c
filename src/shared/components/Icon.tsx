import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo, type ReactElement } from 'react';

import { type ColorToken, useTheme } from '@shared/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'primary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});
