import { memo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachButton } from '@features/media';
import {
  DiscardChangesGuard,
  IconButton,
  Text,
  TextInput,
  type TextInputHandle,
  useAnnouncement,
} from '@shared/components';
import { toQuote } from '@shared/sync';
import { MAX_BAR_FONT_SCALE } from '@shared/theme';
import { MAX_TEXT_LENGTH } from '@shared/utils/textLength';

import type { ChatGroup } from '../hooks/useChatGroup';
import { useComposer } from '../hooks/useComposer';
import { ComposerBanner } from './ComposerBanner';
import { getDirectionStyle } from './MessageText';

const MIN_LENGTH_WITH_COUNTER = MAX_TEXT_LENGTH - 200;

function LengthCounter({ length }: { length: number }): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const isTooLong = length > MAX_TEXT_LENGTH;
  useAnnouncement(isTooLong ? t('common:errors.text_too_long') : null);
  return (
    <View className="flex-row justify-end gap-3 px-1">
      {isTooLong && (
        <Text
          role="alert"
          variant="caption"
          color="danger"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="flex-1"
        >
          {t('common:errors.text_too_long')}
        </Text>
      )}
      <Text
        variant="captionStrong"
        color={isTooLong ? 'danger' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t('composer.counter', { length, limit: MAX_TEXT_LENGTH })}
      </Text>
    </View>
  );
}

interface ComposerProps {
  group: ChatGroup;
  inputRef: Ref<TextInputHandle>;
}

export const Composer = memo(function Composer({ group, inputRef }: ComposerProps): ReactElement {
  const { t } = useTranslation('conversation');
  const composer = useComposer(group.id);
  const { editedMessage, replyTo } = composer;
  const isReplyToSelf = replyTo?.senderId === group.userId;

  return (
    // With large text above a keyboard, the banner gives up its height first, then the input.
    <View className="shrink gap-2 px-3 py-2">
      {editedMessage && (
        <ComposerBanner
          icon="pencil"
          title={t('composer.editing')}
          quote={toQuote(editedMessage)}
          cancelLabel={t('composer.cancelEdit')}
          onCancel={composer.cancelEdit}
        />
      )}
      {replyTo && !editedMessage && (
        <ComposerBanner
          icon="arrow-undo"
          title={
            isReplyToSelf
              ? t('composer.replyingToSelf')
              : t('composer.replyingTo', { name: replyTo.senderName })
          }
          quote={replyTo}
          cancelLabel={t('composer.cancelReply')}
          onCancel={composer.cancelReply}
        />
      )}
      {composer.textLength >= MIN_LENGTH_WITH_COUNTER && (
        <LengthCounter length={composer.textLength} />
      )}
      <View className="min-h-11 shrink flex-row items-end gap-2">
        {!editedMessage && <AttachButton group={group} />}
        <View className="flex-1 self-stretch rounded-[22px] bg-fill">
          <TextInput
            ref={inputRef}
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            value={composer.text}
            onChangeText={composer.changeText}
            // The border keeps scrolled text clear of the rounded edge.
            className="max-h-[132px] min-h-11 shrink border-y-[6px] border-transparent px-4 py-[5px] leading-[22px]"
            style={getDirectionStyle(composer.text)}
          />
        </View>
        <IconButton
          variant="primary"
          icon={editedMessage ? 'checkmark' : 'arrow-up'}
          label={t(editedMessage ? 'composer.saveEdit' : 'composer.send')}
          isDisabled={!composer.canSubmit}
          onPress={composer.submitText}
        />
      </View>
      {editedMessage && <DiscardChangesGuard hasChanges={composer.hasUnsavedEdit} />}
    </View>
  );
});
