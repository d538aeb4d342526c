import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { GallerySection } from '@shared/api';
import { useNow } from '@shared/hooks';
import { useServices } from '@shared/services';

import { fetchGalleryPage, galleryKeys, selectGalleryItems } from '../services/galleryQueries';
import type { MediaMessage } from '../services/mediaMessage';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export interface Gallery {
  /** Newest first. */
  items: MediaMessage[];
  /** True when the first page failed, and `items` come from the open conversation instead. */
  isPartial: boolean;
  query: UseInfiniteQueryResult;
}

export function useGallery(groupId: string, section: GallerySection, isEnabled = true): Gallery {
  const { api, sync } = useServices();
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const query = useInfiniteQuery({
    queryKey: galleryKeys.section(groupId, section),
    queryFn: ({ pageParam }) =>
      fetchGalleryPage(api, groupId, { section, beforeSequence: pageParam }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page.nextBeforeSequence,
    enabled: isEnabled,
  });
  const pages = query.data?.pages;
  const isPartial = !pages && query.errorUpdateCount > 0;
  const localMessages = useStore(sync.getConversation(groupId).store, ({ messages }) =>
    isPartial ? messages : undefined,
  );

  const items = useMemo(() => {
    const messages = pages?.flatMap(page => page.messages) ?? [...(localMessages ?? [])].reverse();
    return selectGalleryItems(messages, section, nowMs);
  }, [localMessages, nowMs, pages, section]);

  return { items, isPartial, query };
}
