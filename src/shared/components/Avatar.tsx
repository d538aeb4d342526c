import { memo, type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { getAvatarHue, inactiveAvatarGradient } from '@shared/theme';
import { getInitials } from '@shared/utils/getInitials';

import { Gradient } from './Gradient';
import { Text } from './Text';

interface AvatarProps {
  /** Selects the gradient. */
  id: string;
  name: string;
  kind?: 'person' | 'group';
  size?: number;
  isInactive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Avatar = memo(function Avatar({
  id,
  name,
  kind = 'person',
  size = 40,
  isInactive = false,
  style,
}: AvatarProps): ReactElement {
  const { from, to } = isInactive ? inactiveAvatarGradient : getAvatarHue(id);
  const fontSize = Math.max(12, Math.round(size * 0.35));
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={[
        {
          width: size,
          height: size,
          borderRadius: size * (kind === 'group' ? 0.32 : 0.5),
          backgroundColor: to,
        },
        style,
      ]}
    >
      <Gradient from={from} to={to} />
      <Text
        variant="heading"
        color="onAvatar"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.35) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
});
