import { useEffect, useEffectEvent, useState } from 'react';

import { getRowMessage, type Row } from '../services/RowBuilder';

/** More incoming messages than this may not fit on one screen. */
const MAX_FOLLOWED_COUNT = 3;

/** Returns the sequences of the last `limit` messages from other members, newest first. */
function listIncomingSequences(rows: Row[], limit: number): number[] {
  const sequences: number[] = [];
  for (let index = rows.length - 1; index >= 0 && sequences.length < limit; index--) {
    const row = rows[index]!;
    const message = row.type === 'message' && !row.isOwn && getRowMessage(row);
    if (message) sequences.push(message.sequence);
  }
  return sequences;
}

/** True for the render that appends more than `MAX_FOLLOWED_COUNT` incoming messages. */
export function useIsLargeBatch(rows: Row[]): boolean {
  const sequences = listIncomingSequences(rows, MAX_FOLLOWED_COUNT + 1);
  const newestSequence = sequences[0] ?? 0;
  const [committedSequence, setCommittedSequence] = useState(newestSequence);
  const commitSequence = useEffectEvent(setCommittedSequence);
  useEffect(() => commitSequence(newestSequence), [newestSequence]);
  return (sequences[MAX_FOLLOWED_COUNT] ?? 0) > committedSequence;
}
