import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** An announced error line below a field or a form. */
export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row gap-1.5 px-1">
      <View className="pt-0.5">
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text variant="secondary" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
