import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionLabel({ title, trailing }: SectionLabelProps): ReactElement {
  return (
    <View className="flex-row items-end gap-2 px-1 pb-2">
      <Text role="heading" variant="sectionLabel" color="textSecondary" className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

interface SectionProps extends SectionLabelProps {
  footer?: string;
  children: ReactNode;
}

export function Section({ title, trailing, footer, children }: SectionProps): ReactElement {
  return (
    <View>
      <SectionLabel title={title} trailing={trailing} />
      {children}
      {footer !== undefined && (
        <Text variant="secondary" color="textSecondary" className="px-1 pt-2">
          {footer}
        </Text>
      )}
    </View>
  );
}
