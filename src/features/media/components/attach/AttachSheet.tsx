import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '@shared/api';
import { Icon, type IconName, IconTile, ListRow, Sheet, Text } from '@shared/components';

import { formatFileSize } from '../../services/formatMedia';
import type { PickRequest } from '../../services/pickAttachments';
import {
  MAX_PHOTO_COUNT,
  MAX_SIZE_BYTES,
  MAX_VIDEO_DURATION_SEC,
} from '../../services/validateFile';

const options = [
  { name: 'choosePhotos', kind: 'photo', source: 'library', icon: 'images' },
  { name: 'takePhoto', kind: 'photo', source: 'camera', icon: 'camera' },
  { name: 'chooseVideo', kind: 'video', source: 'library', icon: 'film' },
  { name: 'recordVideo', kind: 'video', source: 'camera', icon: 'videocam' },
  { name: 'choosePdf', kind: 'pdf', source: 'library', icon: 'document-text' },
] as const satisfies (PickRequest & { name: string; icon: IconName })[];

interface AttachSheetProps {
  group: Pick<Group, 'allowedMedia' | 'retentionDays'>;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (request: PickRequest) => void;
}

export function AttachSheet({ group, isOpen, onClose, onSelect }: AttachSheetProps): ReactElement {
  const { t } = useTranslation('media');
  const limits = {
    photo: t('attach.choosePhotosHint', { count: MAX_PHOTO_COUNT }),
    video: t('attach.chooseVideoHint', {
      minuteCount: MAX_VIDEO_DURATION_SEC / 60,
      size: formatFileSize(MAX_SIZE_BYTES.video),
    }),
    pdf: t('attach.choosePdfHint', { size: formatFileSize(MAX_SIZE_BYTES.pdf) }),
  };
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('attach.title')}>
      <View className="px-1">
        {options
          .filter(({ kind }) => group.allowedMedia.includes(kind))
          .map(({ name, kind, source, icon }) => (
            <ListRow
              key={name}
              title={t(`attach.${name}`)}
              subtitle={source === 'library' ? limits[kind] : undefined}
              leading={<IconTile icon={icon} tone={kind === 'pdf' ? 'danger' : 'primary'} />}
              trailing={null}
              onPress={() => onSelect({ kind, source })}
            />
          ))}
      </View>
      {group.retentionDays !== null && (
        <View className="flex-row items-center gap-2 px-5 pt-3">
          <Icon name="hourglass-outline" size={16} color="textSecondary" />
          <Text variant="secondary" color="textSecondary" className="flex-1">
            {t('attach.retention', { count: group.retentionDays })}
          </Text>
        </View>
      )}
    </Sheet>
  );
}
