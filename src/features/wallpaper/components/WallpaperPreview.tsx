import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@shared/components';
import { useIsTallWindow } from '@shared/hooks';

import type { Wallpaper } from '../hooks/useWallpaper';
import { getWallpaperName } from './getWallpaperName';
import { WallpaperFill } from './WallpaperFill';

export function WallpaperPreview({ wallpaper }: { wallpaper: Wallpaper }): ReactElement {
  const { t } = useTranslation(['wallpaper', 'common']);
  const isTall = useIsTallWindow();
  return (
    <View
      accessible
      role="img"
      aria-label={t('preview.label', { name: getWallpaperName(wallpaper) })}
      className={clsx(
        'justify-end gap-2 overflow-hidden rounded-card border border-fill-strong p-4',
        isTall && 'min-h-[220px]',
      )}
    >
      <WallpaperFill {...wallpaper} />
      <View className="mb-2 self-center rounded-full bg-card px-3 py-1">
        <Text variant="captionStrong" color="textSecondary">
          {t('common:dates.today')}
        </Text>
      </View>
      <View className="max-w-[85%] self-start rounded-card rounded-tl-md bg-bubble-other px-3.5 py-2.5">
        <Text>{t('preview.incoming')}</Text>
      </View>
      <View className="max-w-[85%] self-end rounded-card rounded-br-md bg-bubble-own px-3.5 py-2.5">
        <Text color="onBubbleOwn">{t('preview.outgoing')}</Text>
      </View>
    </View>
  );
}
