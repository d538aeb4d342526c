import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** A tonal surface for `ListRow`s. Other content adds its own padding through `className`. */
export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={clsx('overflow-hidden rounded-card bg-card', className)} {...props} />;
}
