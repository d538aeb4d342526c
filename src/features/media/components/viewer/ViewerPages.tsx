import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '@platform';
import { isRetryable, toApiError } from '@shared/api';
import { useServices } from '@shared/services';

import { useMediaStream, useStreamResource } from '../../hooks/useMediaStream';
import { useThumbnailUri } from '../../hooks/usePictureUri';
import { formatPictureLabel } from '../../services/formatMedia';
import { getMediaCache } from '../../services/MediaCache';
import type { MediaMessage } from '../../services/mediaMessage';
import { downloadPdf, fetchBlob, fetchDataUri } from '../../services/mediaRequests';
import { Picture } from '../Picture';
import { LoadFailure, LoadFailureBanner, LoadingOverlay } from './LoadState';
import { PdfReader } from './PdfReader';
import { VideoPlayer } from './VideoPlayer';
import { ZoomableView } from './ZoomableView';

interface PageProps {
  message: MediaMessage;
}

/** A page beside the current one, which loads nothing but its thumbnail. */
export function AdjacentPage({ message }: PageProps): ReactElement {
  return <Picture uri={useThumbnailUri(message)} fit="contain" />;
}

interface PhotoPageProps extends PageProps {
  /** False keeps the full-size photo in memory only. */
  mayStore: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function PhotoPage({ message, mayStore, ...zoomProps }: PhotoPageProps): ReactElement {
  const services = useServices();
  const { media } = message;
  const thumbnailUri = useThumbnailUri(message);
  const key = `${media.id} ${mayStore}`;
  const { value, error, retry } = useStreamResource(message, key, (route, signal) =>
    mayStore
      ? getMediaCache(services).loadUri(message, 'photo')
      : fetchDataUri(services, route, signal),
  );
  const hasFailed = error !== undefined;
  if (hasFailed && !(thumbnailUri && isRetryable(toApiError(error)))) {
    return <LoadFailure error={error} onRetry={retry} />;
  }
  return (
    <>
      <ZoomableView aspectRatio={(media.width ?? 1) / (media.height ?? 1)} {...zoomProps}>
        <Picture uri={thumbnailUri} fit="contain" />
        <Picture uri={value} fit="contain" label={formatPictureLabel(message)} />
      </ZoomableView>
      {hasFailed && <LoadFailureBanner error={error} onRetry={retry} />}
      {!hasFailed && !value && <LoadingOverlay />}
    </>
  );
}

/** Streams the video; the player keeps no copy. */
export function VideoPage({ message }: PageProps): ReactElement {
  const { session } = useServices();
  const { route, settleLease } = useMediaStream(message);
  const source = useMemo(() => session.getRemoteSource(route), [route, session]);
  return <VideoPlayer source={source} posterUri={useThumbnailUri(message)} onLoad={settleLease} />;
}

/** Reads a view-once PDF into memory, and any other into a file that is deleted on unmount. */
export function PdfPage({ message }: PageProps): ReactElement {
  const services = useServices();
  const { media } = message;
  const { value, error, retry } = useStreamResource<PdfViewProps['source']>(
    message,
    media.id,
    async (route, signal) =>
      message.viewOnce
        ? { blob: await fetchBlob(services, route, signal) }
        : { uri: await downloadPdf(services, media, signal) },
  );
  if (error !== undefined) return <LoadFailure error={error} onRetry={retry} />;
  return (
    <View className="flex-1">{value ? <PdfReader source={value} /> : <LoadingOverlay />}</View>
  );
}
