import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard, IconButton, KeyboardAvoidingContainer } from '@shared/components';
import { type ScreenProps, useCloseScreen } from '@shared/navigation';
import { useGroup } from '@shared/sync';

import { AttachmentStage } from '../components/attach/AttachmentStage';
import { CaptionBar } from '../components/attach/CaptionBar';
import { PhotoStrip } from '../components/attach/PhotoStrip';
import { DarkScreen } from '../components/DarkScreen';
import { MediaHeader } from '../components/MediaHeader';
import { useAttachmentDraft } from '../hooks/useAttachmentDraft';
import { formatFileSize } from '../services/formatMedia';

export function AttachmentPreviewScreen({ route }: ScreenProps<'AttachmentPreview'>): ReactElement {
  const { t } = useTranslation('media');
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const draft = useAttachmentDraft(groupId, route.params.attachments);
  const { attachments } = draft;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const index = Math.min(selectedIndex, attachments.length - 1);
  const selected = attachments[index]!;
  const hasSeveral = attachments.length > 1;
  const isClosing = draft.isSent || !group;
  useCloseScreen(isClosing);

  return (
    <KeyboardAvoidingContainer>
      <DarkScreen>
        <MediaHeader
          title={t('preview.title', { groupName: group?.name ?? '' })}
          subtitle={
            hasSeveral
              ? t('preview.photo', { number: index + 1, total: attachments.length })
              : `${selected.fileName} · ${formatFileSize(selected.sizeBytes)}`
          }
          trailing={
            hasSeveral && (
              <IconButton
                variant="filled"
                icon="trash-outline"
                label={t('preview.remove')}
                onPress={() => draft.removeAttachment(selected)}
              />
            )
          }
        />
        <AttachmentStage attachment={selected} />
        {hasSeveral && (
          <PhotoStrip photos={attachments} selected={selected} onSelect={setSelectedIndex} />
        )}
        <CaptionBar draft={draft} />
        <DiscardChangesGuard hasChanges={draft.isCaptionChanged && !isClosing} />
      </DarkScreen>
    </KeyboardAvoidingContainer>
  );
}
