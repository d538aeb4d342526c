import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile, Text } from '@shared/components';

import type { RuleDescription } from '../services/describeRules';

/** Unlike a `ListRow`, never truncates its sentence. */
export function RuleRow({ icon, title, subtitle }: RuleDescription): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-3">
      <IconTile icon={icon} tone="neutral" />
      <View className="flex-1">
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}
