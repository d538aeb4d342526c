import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '@shared/api';
import { Button, IconButton, PermissionSheet, Sheet, Spinner, Text } from '@shared/components';

import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import { AttachSheet } from './AttachSheet';

interface AttachButtonProps {
  group: Pick<Group, 'id' | 'allowedMedia' | 'retentionDays'>;
}

/** The composer's + button with its sheets. It is absent when `group` allows no media. */
export const AttachButton = memo(function AttachButton({
  group,
}: AttachButtonProps): ReactElement | null {
  const { t } = useTranslation('media');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isBusy, request, outcome, startPicking, clearOutcome } = useAttachmentPicker(group);
  const refusal = outcome?.status === 'refused' ? outcome.refusal : undefined;
  const source = request?.source ?? 'library';
  if (group.allowedMedia.length === 0) return null;

  return (
    <>
      {isBusy ? (
        <View className="size-11 items-center justify-center rounded-full bg-fill">
          <Spinner />
        </View>
      ) : (
        <IconButton
          variant="filled"
          icon="add"
          label={t('attach.button')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <AttachSheet
        group={group}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={selection => {
          setIsSheetOpen(false);
          startPicking(selection);
        }}
      />
      <PermissionSheet
        isOpen={outcome?.status === 'denied'}
        onClose={clearOutcome}
        title={t(`denied.${source}.title`)}
        message={t(`denied.${source}.message`)}
      />
      <Sheet isOpen={refusal !== undefined} onClose={clearOutcome} title={refusal?.title ?? ''}>
        <View className="gap-5 px-5">
          <Text color="textSecondary">{refusal?.message}</Text>
          <Button label={t('refusal.dismiss')} onPress={clearOutcome} />
        </View>
      </Sheet>
    </>
  );
});
