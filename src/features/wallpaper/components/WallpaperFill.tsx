import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useTheme, wallpaperPresets } from '@shared/theme';

import type { Wallpaper } from '../hooks/useWallpaper';

/** Fills its parent with a preset color, and with the photo when there is one. */
export function WallpaperFill({
  preset,
  photoUri,
}: Pick<Wallpaper, 'preset' | 'photoUri'>): ReactElement {
  const { scheme } = useTheme();
  return (
    <View
      aria-hidden
      testID="wallpaper"
      className="pointer-events-none absolute inset-0"
      style={{ backgroundColor: wallpaperPresets[preset][scheme] }}
    >
      {photoUri !== null && (
        <Image source={{ uri: photoUri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
