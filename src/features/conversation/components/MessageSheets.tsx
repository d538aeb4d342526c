import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Group } from '@shared/api';

import { useChatContext } from '../hooks/useChatContext';
import { isDeleted } from '../services/messageContent';
import { getRowMessage, type Row } from '../services/RowBuilder';
import { ActionsSheet } from './ActionsSheet';
import { DeletionSheet } from './DeletionSheet';
import { ReactionsSheet } from './ReactionsSheet';

/** The sheets that all rows share. Each follows its message, and closes when that is deleted. */
export function MessageSheets({ group, rows }: { group: Group; rows: Row[] }): ReactElement {
  const sheet = useStore(useChatContext().store, state => state.sheet);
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
