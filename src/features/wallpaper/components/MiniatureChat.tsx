import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Wallpaper } from '../hooks/useWallpaper';
import { WallpaperFill } from './WallpaperFill';

/** Two bubbles on a wallpaper, scaled to fill the parent. */
export function MiniatureChat(wallpaper: Pick<Wallpaper, 'preset' | 'photoUri'>): ReactElement {
  return (
    <View className="flex-1 justify-evenly overflow-hidden rounded-tile px-1.5 py-1">
      <WallpaperFill {...wallpaper} />
      <View className="h-[20%] w-2/3 rounded-full bg-bubble-other" />
      <View className="h-[20%] w-2/3 self-end rounded-full bg-bubble-own" />
    </View>
  );
}
