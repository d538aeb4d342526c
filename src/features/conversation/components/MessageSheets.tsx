import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useGroupValue } from '@shared/sync';

import { useChatContext } from '../hooks/useChatContext';
import { isDeleted } from '../services/messageContent';
import { getRowMessage, type Row } from '../services/RowBuilder';
import { ActionsSheet } from './ActionsSheet';
import { DeletionSheet } from './DeletionSheet';
import { ReactionsSheet } from './ReactionsSheet';

/** The sheets that all rows share. Each follows its message, and closes when that is deleted. */
export function MessageSheets({ rows }: { rows: Row[] }): ReactElement | null {
  const { groupId, store } = useChatContext();
  const sheet = useStore(store, state => state.sheet);
  const group = useGroupValue(groupId, current => current);
  const [hasOpened, setHasOpened] = useState(false);
  if (sheet && !hasOpened) setHasOpened(true);
  if (!hasOpened || !group) return null;

  const match = sheet && rows.find(({ key }) => key === sheet.rowKey);
  const row = match?.type === 'message' && !isDeleted(match.content) ? match : undefined;
  return (
    <>
      <ActionsSheet group={group} row={sheet?.name === 'actions' ? row : undefined} />
      <ReactionsSheet
        group={group}
        message={sheet?.name === 'reactions' && row ? getRowMessage(row) : undefined}
      />
      <DeletionSheet row={sheet?.name === 'deletion' ? row : undefined} />
    </>
  );
}
