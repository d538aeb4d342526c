import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface ProfileHeaderProps {
  picture: ReactElement;
  title: string;
  subtitle: string;
  /** Badges below the subtitle. */
  children?: ReactNode;
}

/** The centered introduction of a screen about one person, group or device. */
export function ProfileHeader({
  picture,
  title,
  subtitle,
  children,
}: ProfileHeaderProps): ReactElement {
  return (
    <View className="items-center gap-1 pt-1">
      {picture}
      <Text role="heading" variant="heading" className="w-full pt-2 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="w-full text-center">
        {subtitle}
      </Text>
      {children && <View className="flex-row flex-wrap justify-center gap-2 pt-2">{children}</View>}
    </View>
  );
}
