import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { fontFamilies, formatColorName, palettes } from './src/shared/theme/tokens';

const colorNames = Object.keys(palettes.light).map(formatColorName);

export default {
  content: ['./src/**/*.tsx', '!./src/**/*.test.tsx'],
  presets: [nativewindPreset],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map(name => [name, `var(--color-${name})`])),
    },
    fontFamily: fontFamilies,
    extend: {
      borderRadius: { tile: '12px', input: '16px', card: '20px', sheet: '28px' },
    },
  },
} satisfies Config;
