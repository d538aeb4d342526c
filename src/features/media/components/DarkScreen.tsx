import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '@shared/theme';

/** The root of a screen that shows media, which is dark in both themes. */
export function DarkScreen({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <ThemeScope scheme="dark">
      <StatusBar barStyle="light-content" />
      <View
        className="flex-1 overflow-hidden bg-viewer"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        {children}
      </View>
    </ThemeScope>
  );
}
