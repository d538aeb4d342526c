import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';

import { useWallpaperEditor } from '../hooks/useWallpaperEditor';
import { WallpaperChoices } from './WallpaperChoices';

/** `Card` content: the common choices in one row, below a link to the full picker. */
export function DefaultWallpaperPicker(): ReactElement {
  const { t } = useTranslation('wallpaper');
  const navigation = useAppNavigation();
  const editor = useWallpaperEditor();
  return (
    <>
      <ListRow title={t('title')} onPress={() => navigation.navigate('Wallpaper')} />
      <View className="px-3 pb-3">
        <WallpaperChoices editor={editor} isCompact />
      </View>
    </>
  );
}
