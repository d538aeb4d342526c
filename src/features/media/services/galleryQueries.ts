import type { InfiniteData } from '@tanstack/react-query';

import type { Unsubscribe } from '@platform';
import type { ApiClient, GallerySection, Message, MessagePage } from '@shared/api';
import type { Services } from '@shared/services';
import { applyMessageChanges } from '@shared/utils/applyMessageChanges';

import { hasMedia, isExpired, type MediaMessage } from './mediaMessage';

/** A multiple of the grid's column count. */
const PAGE_SIZE = 60;

export interface GalleryPage {
  messages: Message[];
  nextBeforeSequence: number | undefined;
}

export const galleryKeys = {
  group: (groupId: string) => ['gallery', groupId] as const,
  section: (groupId: string, section: GallerySection) => ['gallery', groupId, section] as const,
};

export async function fetchGalleryPage(
  api: ApiClient,
  groupId: string,
  params: { section: GallerySection; beforeSequence: number | undefined },
): Promise<GalleryPage> {
  const { data } = await api.get<MessagePage>(`/groups/${groupId}/gallery`, {
    params: { ...params, limit: PAGE_SIZE },
  });
  const nextBeforeSequence = data.hasMore ? data.messages.at(-1)?.sequence : undefined;
  return { messages: data.messages, nextBeforeSequence };
}

/** Keeps the `messages` that belong in `section`: never view-once or expired media. */
export function selectGalleryItems(
  messages: Message[],
  section: GallerySection,
  nowMs: number,
): MediaMessage[] {
  return messages
    .filter(hasMedia)
    .filter(({ viewOnce, media }) => !viewOnce && !isExpired(media, nowMs))
    .filter(({ kind }) => (kind === 'pdf') === (section === 'documents'));
}

/** Keeps loaded gallery pages in line with new, edited, deleted and expired messages. */
export function startGalleryUpdates({
  events,
  queryClient,
  realtime,
  sync,
}: Services): Unsubscribe {
  function updateMessages(messages: Message[]): void {
    const changes = messages.filter(({ kind }) => kind !== 'text');
    const groupId = changes[0]?.groupId;
    if (groupId === undefined) return;
    const changesById = new Map(changes.map(change => [change.id, change]));
    queryClient.setQueriesData<InfiniteData<GalleryPage>>(
      { queryKey: galleryKeys.group(groupId) },
      data =>
        data && {
          ...data,
          pages: data.pages.map(page => ({
            ...page,
            messages: applyMessageChanges(page.messages, changesById),
          })),
        },
    );
  }

  const subscriptions = [
    sync.messagesReceived.subscribe(updateMessages),
    events.groupRemoved.subscribe(groupId =>
      queryClient.removeQueries({ queryKey: galleryKeys.group(groupId) }),
    ),
    realtime.subscribe('message.new', ({ data: { message } }) => {
      if (!message.media || message.viewOnce) return;
      void queryClient.invalidateQueries({ queryKey: galleryKeys.group(message.groupId) });
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
