import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PressableScale } from '@shared/components';
import type { Attachment } from '@shared/outbox';

import { useStoredFileUri } from '../../hooks/usePictureUri';
import { Thumbnail } from '../Thumbnail';

function StripPhoto({ photo }: { photo: Attachment }): ReactElement {
  return (
    <View className="size-[52px] overflow-hidden rounded-tile">
      <Thumbnail uri={useStoredFileUri(photo.path)} media={photo} />
    </View>
  );
}

interface PhotoStripProps {
  photos: Attachment[];
  selected: Attachment;
  onSelect: (index: number) => void;
}

export function PhotoStrip({ photos, selected, onSelect }: PhotoStripProps): ReactElement {
  const { t } = useTranslation('media');
  return (
    <View role="radiogroup" className="pt-3">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center gap-0.5 px-3"
      >
        {photos.map((photo, index) => (
          <PressableScale
            key={photo.path}
            role="radio"
            aria-label={t('preview.photo', { number: index + 1, total: photos.length })}
            aria-checked={photo === selected}
            onPress={() => onSelect(index)}
          >
            <View
              className={clsx(
                'rounded-input border-2 p-0.5',
                photo === selected ? 'border-primary' : 'border-transparent',
              )}
            >
              <StripPhoto photo={photo} />
            </View>
          </PressableScale>
        ))}
      </ScrollView>
    </View>
  );
}
