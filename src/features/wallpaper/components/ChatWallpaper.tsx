import { memo, type ReactElement } from 'react';

import { useWallpaper } from '../hooks/useWallpaper';
import { WallpaperFill } from './WallpaperFill';

/** The background of a conversation. It fills its parent. */
export const ChatWallpaper = memo(function ChatWallpaper({
  groupId,
}: {
  groupId: string;
}): ReactElement {
  return <WallpaperFill {...useWallpaper(groupId)} />;
});
