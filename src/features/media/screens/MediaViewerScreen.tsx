import { clsx } from 'clsx';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { loadNextPage } from '@shared/components';
import { useDateFormats } from '@shared/hooks';
import type { ScreenProps } from '@shared/navigation';
import { useGroup } from '@shared/sync';

import { DarkScreen } from '../components/DarkScreen';
import { MediaHeader } from '../components/MediaHeader';
import { DownloadButton } from '../components/viewer/DownloadButton';
import { SwipePager } from '../components/viewer/SwipePager';
import { ViewerFooter } from '../components/viewer/ViewerFooter';
import { AdjacentPage, PdfPage, PhotoPage, VideoPage } from '../components/viewer/ViewerPages';
import { useGallery } from '../hooks/useGallery';
import { useViewerClosing } from '../hooks/useViewerClosing';
import type { MediaMessage } from '../services/mediaMessage';

/** The next gallery page is requested when fewer items than this remain. */
const PREFETCH_ITEM_COUNT = 5;

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactElement {
  const { isInGallery = false } = route.params;
  const [message, setMessage] = useState(route.params.message);
  const [isZoomed, setIsZoomed] = useState(false);
  const { groupId, media, senderName } = message;
  const group = useGroup(groupId);
  const sentAt = useDateFormats().formatDayAndTime(message.createdAt);
  const isClosing = useViewerClosing(message, group !== undefined);
  const canDownload = Boolean(group?.membership.canDownload) && !message.viewOnce;

  const { items: galleryItems, query } = useGallery(groupId, 'visual', isInGallery);
  const galleryIndex = isInGallery ? galleryItems.findIndex(({ id }) => id === message.id) : -1;
  const items = galleryIndex === -1 ? [message] : galleryItems;
  const index = Math.max(0, galleryIndex);
  const isNearEnd = isInGallery && index >= items.length - PREFETCH_ITEM_COUNT;
  useEffect(() => {
    if (isNearEnd) loadNextPage(query);
  }, [isNearEnd, query]);

  const closeViewer = useCallback(() => navigation.goBack(), [navigation]);
  const showItem = useCallback(
    (nextIndex: number) => {
      setMessage(current => galleryItems[nextIndex] ?? current);
      setIsZoomed(false);
    },
    [galleryItems],
  );

  function renderPage(item: MediaMessage, isCurrent: boolean): ReactElement {
    if (!isCurrent) return <AdjacentPage message={item} />;
    if (item.kind === 'video') return <VideoPage message={item} />;
    const zoomProps = { isZoomed, onZoomChange: setIsZoomed };
    return <PhotoPage message={item} mayStore={canDownload} {...zoomProps} />;
  }

  // The media is unmounted at once, since a suspended app may not finish the navigation.
  if (isClosing) return <DarkScreen>{null}</DarkScreen>;
  const isPdf = media.kind === 'pdf';
  const barClasses = clsx('z-10', isZoomed ? 'bg-media-overlay' : 'bg-transparent');
  return (
    <DarkScreen>
      <View className={barClasses}>
        <MediaHeader
          title={isPdf ? media.fileName : senderName}
          subtitle={isPdf ? `${senderName} · ${sentAt}` : sentAt}
          trailing={canDownload && <DownloadButton media={media} />}
        />
      </View>
      {isPdf ? (
        <PdfPage message={message} />
      ) : (
        <SwipePager
          items={items}
          index={index}
          isEnabled={!isZoomed}
          onIndexChange={showItem}
          onClose={closeViewer}
          renderItem={renderPage}
        />
      )}
      <View className={barClasses}>
        <ViewerFooter
          message={message}
          index={index}
          itemCount={items.length}
          onIndexChange={showItem}
        />
      </View>
    </DarkScreen>
  );
}
