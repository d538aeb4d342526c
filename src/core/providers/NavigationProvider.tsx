import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { SheetLayer } from '@shared/components';
import { useTheme } from '@shared/theme';

/** Sheets render inside the container, so that their content can navigate. */
export function NavigationProvider({ children }: { children: ReactNode }): ReactElement {
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.fill,
        notification: colors.warning,
      },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <BottomSheetModalProvider>
        <SheetLayer className="flex-1">{children}</SheetLayer>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
