export type ColorScheme = 'light' | 'dark';

const light = {
  background: '#f3f5ff',
  backgroundDeep: '#e7ebfc',
  card: '#ffffff',
  fill: '#e9edfb',
  fillStrong: '#dce2f7',
  text: '#141936',
  textSecondary: '#535a78',
  outline: '#737892',
  primary: '#0058ca',
  onPrimary: '#ffffff',
  buttonFrom: '#2a6be0',
  buttonTo: '#0048ab',
  primaryTint: '#dde6ff',
  bubbleOwn: '#1c5fd4',
  bubbleOwnInset: '#164caa',
  onBubbleOwn: '#ffffff',
  onBubbleOwnSecondary: '#e3ecff',
  bubbleOther: '#ffffff',
  success: '#00753a',
  successInverse: '#00e475',
  warning: '#7a5200',
  warningTint: '#ffedc2',
  attention: '#d97500',
  danger: '#ba1a1a',
  dangerTint: '#ffe3e0',
  dangerInverse: '#ffb4ab',
  tabBar: '#ffffff',
  tabSelected: '#dde6ff',
  glow: '#0058ca2e',
  scrim: '#070b28',
  viewer: '#030517',
  mediaOverlay: '#070b28b8',
  onMedia: '#ffffff',
  onAvatar: '#141936',
  lampFrom: '#ffe9b8',
  lampTo: '#ffb43c',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  ...light,
  background: '#0c112e',
  backgroundDeep: '#070b28',
  card: '#191d3b',
  fill: '#232846',
  fillStrong: '#2e3351',
  text: '#dee0ff',
  textSecondary: '#a9b0c9',
  outline: '#8c90a0',
  primary: '#b0c6ff',
  onPrimary: '#002661',
  buttonFrom: '#b0c6ff',
  buttonTo: '#6a9bff',
  primaryTint: '#232f63',
  bubbleOwn: '#2f3f92',
  bubbleOwnInset: '#243175',
  onBubbleOwn: '#f1f2ff',
  onBubbleOwnSecondary: '#c5cdf5',
  bubbleOther: '#1e2342',
  success: '#00e475',
  successInverse: '#00753a',
  warning: '#ffd166',
  warningTint: '#3a3223',
  attention: '#ffd166',
  danger: '#ffb4ab',
  dangerTint: '#43202e',
  dangerInverse: '#ba1a1a',
  tabBar: '#232846',
  tabSelected: '#2f3c78',
  glow: '#2979ff38',
  scrim: '#02030f',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

export interface AvatarHue {
  from: string;
  to: string;
  /** Shade of the hue for a sender's name on `bubbleOther`. */
  name: Record<ColorScheme, string>;
}

export const avatarHues = [
  { from: '#ffd9a0', to: '#ffab6b', name: { light: '#9a4a00', dark: '#ffc48a' } },
  { from: '#c5d4ff', to: '#8aa9ff', name: { light: '#2451c4', dark: '#aec3ff' } },
  { from: '#b5f2d0', to: '#5fd6a4', name: { light: '#0a7350', dark: '#86e5ba' } },
  { from: '#f8c9ec', to: '#e493da', name: { light: '#9c2a8f', dark: '#f0b0e4' } },
  { from: '#b8ecff', to: '#6cc8f5', name: { light: '#0a6690', dark: '#92dafa' } },
  { from: '#ddd0ff', to: '#ad98ff', name: { light: '#5b3fd0', dark: '#c6b5ff' } },
  { from: '#ffc9c2', to: '#ff8a80', name: { light: '#b3261e', dark: '#ffaba3' } },
  { from: '#fff0ad', to: '#f2d14e', name: { light: '#756000', dark: '#f2dc7d' } },
  { from: '#e0f5b0', to: '#a9d65c', name: { light: '#4a6e00', dark: '#c2e584' } },
  { from: '#a8efe9', to: '#3fc6c4', name: { light: '#006d70', dark: '#74dfdb' } },
  { from: '#ffd0e0', to: '#ff8fb8', name: { light: '#b01c5c', dark: '#ffadcb' } },
  { from: '#efdcc6', to: '#cfa983', name: { light: '#7a5230', dark: '#e3c5a5' } },
] as const satisfies AvatarHue[];

export const inactiveAvatarGradient = { from: '#c3c5cf', to: '#9b9eac' };

export const wallpaperPresets = {
  midnight: { light: light.backgroundDeep, dark: dark.backgroundDeep },
  forest: { light: '#d9efe2', dark: '#113f36' },
  plum: { light: '#f4e0f0', dark: '#45204b' },
  amber: { light: '#fbead2', dark: '#4a3018' },
  lagoon: { light: '#d5ecf6', dark: '#0e3b52' },
  slate: { light: '#e2e4ea', dark: '#33363e' },
} satisfies Record<string, Record<ColorScheme, string>>;

export type WallpaperPreset = keyof typeof wallpaperPresets;

/** Each value is both the file name in `assets/fonts` and the PostScript name. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  heading: 'Manrope-Bold',
  display: 'Manrope-ExtraBold',
};

export const MAX_FONT_SCALE = 2;
/** For headers, tabs and segmented controls, which would otherwise leave little room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Converts a token name to its Tailwind name: `textSecondary` to `text-secondary`. */
export function formatColorName(token: string): string {
  return token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}
