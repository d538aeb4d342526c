import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { usePreference } from '@shared/preferences';
import { ThemeScope } from '@shared/theme';

/** Applies the user's theme preference to the app and the status bar. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [preference] = usePreference('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeScope scheme={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeScope>
  );
}
