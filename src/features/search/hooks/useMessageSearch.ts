import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { Group, Message } from '@shared/api';
import { useServices } from '@shared/services';
import { useGroups } from '@shared/sync';
import { applyMessageChanges } from '@shared/utils/applyMessageChanges';

import { searchMessages } from '../services/searchService';

const DEBOUNCE_MS = 250;

export interface SearchResult {
  message: Message;
  group: Group;
}

export interface MessageSearch {
  /** The text that `results` match, which lags behind the input. */
  matchedText: string;
  /** Undefined before the first response. */
  results: SearchResult[] | undefined;
  query: UseInfiniteQueryResult;
}

/** Collects edits and deletions by message id. They also apply to responses that arrive later. */
function useMessageChanges(): ReadonlyMap<string, Message> {
  const { realtime, events } = useServices();
  const [changesById, setChangesById] = useState<ReadonlyMap<string, Message>>(new Map());
  useEffect(() => {
    function recordChange(message: Message): void {
      setChangesById(changes =>
        (changes.get(message.id)?.revision ?? 0) < message.revision
          ? new Map(changes).set(message.id, message)
          : changes,
      );
    }
    const subscriptions = [
      realtime.subscribe('message.deleted', ({ data }) => recordChange(data.message)),
      realtime.subscribe('message.updated', ({ data }) => recordChange(data.message)),
      events.messageErased.subscribe(recordChange),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [realtime, events]);
  return changesById;
}

export function useMessageSearch(inputText: string, groupId?: string): MessageSearch {
  const { api } = useServices();
  const { groups } = useGroups();
  const changesById = useMessageChanges();
  const [text] = useDebounce(inputText.trim(), DEBOUNCE_MS);

  const query = useInfiniteQuery({
    queryKey: ['search', groupId, text],
    queryFn: async ({ pageParam: cursor, signal }) => ({
      ...(await searchMessages(api, { query: text, groupId, cursor }, signal)),
      text,
    }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    enabled: text !== '',
    placeholderData: text === '' ? undefined : keepPreviousData,
    // Results that are off screen receive no deletions, so they are not kept.
    gcTime: 0,
  });

  const messages = query.data?.pages.flatMap(page => page.messages);
  const results =
    messages &&
    applyMessageChanges(messages, changesById).flatMap(message => {
      const group = groups.find(({ id }) => id === message.groupId);
      return group && message.deletedAt === null ? [{ message, group }] : [];
    });
  return { matchedText: query.data?.pages[0]?.text ?? '', results, query };
}
