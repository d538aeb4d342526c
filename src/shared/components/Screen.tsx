import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The root of a screen: its background, clear of the status bar and side cutouts. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}
