import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { type ColorScheme, formatColorName, type Palette, palettes } from './tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette);
  return vars(
    Object.fromEntries(
      entries.map(([token, color]) => [`--color-${formatColorName(token)}`, color]),
    ),
  );
}

const colorVariables = {
  light: createColorVariables(palettes.light),
  dark: createColorVariables(palettes.dark),
};

const ThemeContext = createContext(themes.light);

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Applies `scheme` to the color classes and `useTheme` calls below it. Fills its parent. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  return (
    <ThemeContext value={themes[scheme]}>
      <View className="flex-1" style={colorVariables[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
