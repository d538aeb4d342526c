import { avatarHues, type ColorToken, palettes, wallpaperPresets } from './tokens';

const MIN_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#rrggbb` color. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('the %s theme', scheme => {
  const palette = palettes[scheme];

  test.each<[ColorToken, ColorToken]>([
    ['textSecondary', 'background'],
    ['textSecondary', 'fill'],
    ['primary', 'primaryTint'],
    ['onPrimary', 'buttonFrom'],
    ['onPrimary', 'buttonTo'],
    ['onBubbleOwnSecondary', 'bubbleOwn'],
    ['success', 'card'],
    ['warning', 'warningTint'],
    ['danger', 'dangerTint'],
  ])('has readable %s on %s', (foreground, background) => {
    expect(getContrast(palette[foreground], palette[background])).toBeGreaterThan(MIN_CONTRAST);
  });

  test.each(avatarHues)('has readable initials on the avatar hue $to', ({ to }) => {
    expect(getContrast(palette.onAvatar, to)).toBeGreaterThan(MIN_CONTRAST);
  });

  test.each(avatarHues)('has a readable sender name for the avatar hue $to', ({ name }) => {
    expect(getContrast(name[scheme], palette.bubbleOther)).toBeGreaterThan(MIN_CONTRAST);
  });

  test.each(Object.entries(wallpaperPresets))('has readable text on %s', (_name, preset) => {
    expect(getContrast(palette.textSecondary, preset[scheme])).toBeGreaterThan(MIN_CONTRAST);
  });
});
