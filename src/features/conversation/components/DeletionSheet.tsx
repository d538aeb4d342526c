import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText, type Message } from '@shared/api';
import { ConfirmSheet } from '@shared/components';
import { useServices } from '@shared/services';

import { useChatContext } from '../hooks/useChatContext';
import { isOutboxEntry } from '../services/messageContent';
import { deleteMessage } from '../services/messageRequests';
import type { MessageRow } from '../services/RowBuilder';

function getDeletionKind(row: MessageRow | undefined): 'discard' | 'delete' | 'remove' {
  if (row && isOutboxEntry(row.content)) return 'discard';
  return row?.isOwn ? 'delete' : 'remove';
}

/** Confirms deleting one's own message, removing another's or discarding an unsent one. */
export function DeletionSheet({ row }: { row: MessageRow | undefined }): ReactElement {
  const { t } = useTranslation('conversation');
  const { api, outbox, sync } = useServices();
  const { actions } = useChatContext();
  const kind = getDeletionKind(row);

  const deletion = useMutation({
    mutationFn: (message: Message) => deleteMessage(api, message.id),
    onSuccess: (_, message) => {
      void sync.catchUp(message.groupId);
      actions.closeSheet();
    },
  });

  function handleConfirm(): void {
    if (!row) return;
    if (isOutboxEntry(row.content)) {
      actions.closeSheet();
      outbox.discardEntry(row.content.clientId);
    } else {
      deletion.mutate(row.content);
    }
  }

  return (
    <ConfirmSheet
      isOpen={row !== undefined}
      onClose={() => {
        actions.closeSheet();
        deletion.reset();
      }}
      title={t(`confirmations.${kind}.title`)}
      message={t(`confirmations.${kind}.message`)}
      confirmLabel={t(`confirmations.${kind}.confirm`)}
      onConfirm={handleConfirm}
      isLoading={deletion.isPending}
      errorMessage={deletion.error ? getErrorText(deletion.error) : undefined}
    />
  );
}
