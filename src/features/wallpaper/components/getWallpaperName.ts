import { t } from 'i18next';

import type { Wallpaper } from '../hooks/useWallpaper';

export function getWallpaperName({ preset, photoUri }: Wallpaper): string {
  return t(photoUri === null ? `presets.${preset}` : 'photo', { ns: 'wallpaper' });
}
