import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '@shared/api';
import { Sheet, SheetAction } from '@shared/components';
import { useServices } from '@shared/services';
import { useCurrentUser } from '@shared/session';
import { getMessagePreview } from '@shared/utils/getMessagePreview';

import { useChatContext } from '../hooks/useChatContext';
import { getDeliveryState, getMessagePermissions } from '../services/messageContent';
import { findUserEmoji } from '../services/reactions';
import { getRowMessage, type MessageRow } from '../services/RowBuilder';
import { BubbleBody } from './BubbleBody';
import { BubbleFrame } from './BubbleFrame';
import { ReactionPicker } from './ReactionPicker';

interface ActionsSheetProps {
  group: Group;
  /** The sheet is closed while this is undefined. */
  row: MessageRow | undefined;
}

export function ActionsSheet({ group, row }: ActionsSheetProps): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const { outbox } = useServices();
  const { actions } = useChatContext();
  const user = useCurrentUser();

  function closeSheetAndRun(action: () => void): void {
    actions.closeSheet();
    action();
  }

  function renderContent(selectedRow: MessageRow): ReactElement {
    const { content, isOwn, key } = selectedRow;
    const { text } = content;
    const message = getRowMessage(selectedRow);
    const permissions = message && getMessagePermissions(message, group, user, Date.now());
    const deleteLabel = t(isOwn ? 'actions.delete' : 'actions.remove');
    return (
      <>
        <View className={`mx-5 mb-1 max-w-[78%] ${isOwn ? 'self-end' : 'self-start'}`}>
          <BubbleFrame row={selectedRow} hasName isOnSheet>
            <BubbleBody row={selectedRow} text={getMessagePreview(content).text} maxLineCount={3} />
          </BubbleFrame>
        </View>
        {message && (
          <ReactionPicker
            selectedEmoji={findUserEmoji(message.reactions, user.id)}
            onSelect={emoji => closeSheetAndRun(() => actions.toggleReaction(message, emoji))}
          />
        )}
        {!message && getDeliveryState(content) !== 'pending' && (
          <SheetAction
            icon="refresh-outline"
            label={t('actions.retry')}
            onPress={() => closeSheetAndRun(() => outbox.retryEntry(content.clientId))}
          />
        )}
        {message && permissions?.canReply && (
          <SheetAction
            icon="arrow-undo-outline"
            label={t('actions.reply')}
            onPress={() => closeSheetAndRun(() => actions.startReply(message))}
          />
        )}
        {text ? (
          <SheetAction
            icon="copy-outline"
            label={t('common:actions.copy')}
            onPress={() => closeSheetAndRun(() => actions.copyText(text))}
          />
        ) : null}
        {message && permissions?.canEdit && (
          <SheetAction
            icon="pencil-outline"
            label={t('actions.edit')}
            onPress={() => closeSheetAndRun(() => actions.startEdit(message))}
          />
        )}
        {(!message || permissions?.canDelete) && (
          <SheetAction
            isDestructive
            icon="trash-outline"
            label={message ? deleteLabel : t('actions.discard')}
            onPress={() => actions.openSheet('deletion', key)}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      isOpen={row !== undefined}
      onClose={actions.closeSheet}
      title={t('actions.title')}
      isTitleHidden
    >
      {row && renderContent(row)}
    </Sheet>
  );
}
