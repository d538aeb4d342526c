import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';

import { useWallpaper } from '../hooks/useWallpaper';
import { getWallpaperName } from './getWallpaperName';
import { MiniatureChat } from './MiniatureChat';

interface WallpaperRowProps {
  groupId: string;
  title?: string;
}

/** A `Card` row that names a group's wallpaper and opens its picker. */
export function WallpaperRow({ groupId, title }: WallpaperRowProps): ReactElement {
  const { t } = useTranslation('wallpaper');
  const navigation = useAppNavigation();
  const wallpaper = useWallpaper(groupId);
  return (
    <ListRow
      title={title ?? t('rowTitle')}
      subtitle={wallpaper.isInherited ? t('usesDefault') : getWallpaperName(wallpaper)}
      leading={
        <View className="size-[38px]">
          <MiniatureChat {...wallpaper} />
        </View>
      }
      onPress={() => navigation.push('Wallpaper', { groupId })}
    />
  );
}
