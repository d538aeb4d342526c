import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MediaKind } from '@shared/api';
import { Icon, Text } from '@shared/components';
import { formatDuration } from '@shared/utils/formatDuration';

import { Picture } from './Picture';

interface ThumbnailProps {
  uri: string | undefined;
  media: { kind: MediaKind; durationSec?: number | null };
  /** Leaves out the placeholder icon, for a parent that draws a control there. */
  hasCenterControl?: boolean;
}

/** Fills its parent with a cropped photo or video frame, and a video's duration. */
export function Thumbnail({ uri, media, hasCenterControl }: ThumbnailProps): ReactElement {
  const isVideo = media.kind === 'video';
  return (
    <View className="absolute inset-0 items-center justify-center bg-fill-strong">
      {!uri && !hasCenterControl && (
        <Icon name={isVideo ? 'videocam-outline' : 'image-outline'} size={32} color="outline" />
      )}
      <Picture uri={uri} fit="cover" />
      {isVideo && (
        <View className="absolute bottom-1.5 left-1.5 flex-row items-center gap-1 rounded-full bg-media-overlay px-2 py-1">
          <Icon name="videocam" size={13} color="onMedia" />
          {media.durationSec ? (
            <Text variant="captionStrong" color="onMedia">
              {formatDuration(media.durationSec)}
            </Text>
          ) : null}
        </View>
      )}
    </View>
  );
}
