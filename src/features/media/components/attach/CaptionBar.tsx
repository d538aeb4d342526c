import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorText, IconButton, PressableScale, Text, TextInput } from '@shared/components';

import type { AttachmentDraft } from '../../hooks/useAttachmentDraft';
import { ViewOnceMark } from '../ViewOnceMark';

export function CaptionBar({ draft }: { draft: AttachmentDraft }): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { isViewOnce } = draft;
  const toggleColor = isViewOnce ? 'onPrimary' : 'text';
  return (
    <View className="gap-2 px-3 pb-2 pt-3">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <PressableScale
          role="switch"
          aria-label={t('preview.viewOnce')}
          aria-checked={isViewOnce}
          onPress={draft.toggleViewOnce}
        >
          <View
            className={clsx(
              'min-h-11 flex-row items-center gap-2 rounded-full pl-2.5 pr-4',
              isViewOnce ? 'bg-primary' : 'bg-fill',
            )}
          >
            <ViewOnceMark size={26} color={toggleColor} />
            <Text variant="secondaryStrong" color={toggleColor}>
              {t('preview.viewOnce')}
            </Text>
          </View>
        </PressableScale>
        {isViewOnce && (
          <Text variant="caption" color="textSecondary" className="min-w-[180px] flex-1">
            {t('preview.viewOnceHint')}
          </Text>
        )}
      </View>
      {draft.isCaptionTooLong && <ErrorText message={t('common:errors.text_too_long')} />}
      <View className="flex-row items-end gap-2">
        <View className="flex-1 rounded-[22px] bg-fill">
          <TextInput
            multiline
            aria-label={t('preview.caption')}
            placeholder={t('preview.captionPlaceholder')}
            value={draft.caption}
            onChangeText={draft.setCaption}
            className="max-h-[110px] min-h-11 px-4 py-[11px] leading-[22px]"
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('preview.send')}
          isDisabled={draft.isCaptionTooLong}
          onPress={draft.sendAttachments}
        />
      </View>
    </View>
  );
}
