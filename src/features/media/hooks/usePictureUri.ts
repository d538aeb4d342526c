import { usePlatform } from '@shared/hooks';
import { useServices } from '@shared/services';

import { getMediaCache } from '../services/MediaCache';
import type { MediaMessage } from '../services/mediaMessage';
import { useResource } from './useResource';

export function useStoredFileUri(path: string | undefined): string | undefined {
  const { files } = usePlatform();
  return useResource(path ?? null, () => files.getUri(path!)).value ?? undefined;
}

/** Returns undefined while the thumbnail loads, and for a `message` that has none. */
export function useThumbnailUri(message: MediaMessage | undefined): string | undefined {
  const cache = getMediaCache(useServices());
  const source = message?.media.hasThumbnail && !message.viewOnce ? message : undefined;
  const cachedUri = source && cache.findUri(source, 'thumbnail');
  const missingId = source && !cachedUri ? source.id : null;
  const { value } = useResource(missingId, () => cache.loadUri(source!, 'thumbnail'));
  return cachedUri ?? value;
}
