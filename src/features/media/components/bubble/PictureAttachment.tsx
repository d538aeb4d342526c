import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Media } from '@shared/api';
import { Icon } from '@shared/components';
import type { Attachment } from '@shared/outbox';

import { useStoredFileUri, useThumbnailUri } from '../../hooks/usePictureUri';
import type { MediaMessage } from '../../services/mediaMessage';
import { getPicturePath } from '../../services/pickAttachments';
import { Thumbnail } from '../Thumbnail';

const MAX_WIDTH = 320;
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

/** Fills the widest bubble: 78% of the row inside its margins, less the bubble's padding. */
function getPictureSize(file: Media | Attachment, windowWidth: number): [number, number] {
  const width = Math.min(MAX_WIDTH, Math.floor((windowWidth - 24) * 0.78) - 8);
  const aspectRatio = file.width && file.height ? file.width / file.height : 4 / 3;
  const boundedRatio = Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return [width, Math.round(width / boundedRatio)];
}

interface PictureAttachmentProps {
  clientId: string;
  file: Media | Attachment;
  /** Undefined while the file is in the outbox. */
  message: MediaMessage | undefined;
  uploadControl: ReactNode;
}

/** A photo or a video frame, whose size is known before it loads. */
export function PictureAttachment(props: PictureAttachmentProps): ReactElement {
  const { clientId, file, message, uploadControl } = props;
  const [minWidth, height] = getPictureSize(file, useWindowDimensions().width);
  const outboxUri = useStoredFileUri('path' in file ? getPicturePath(file) : undefined);
  const thumbnailUri = useThumbnailUri(message);

  // After a send, the outbox's picture stays on screen until the thumbnail has loaded.
  const [sent, setSent] = useState<{ clientId: string; uri: string }>();
  if (outboxUri && outboxUri !== sent?.uri) setSent({ clientId, uri: outboxUri });
  const uri = thumbnailUri ?? (sent?.clientId === clientId ? sent.uri : undefined);

  const isPlayable = message?.kind === 'video';
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-input"
      style={{ minWidth, height }}
    >
      <Thumbnail uri={uri} media={file} hasCenterControl={isPlayable || Boolean(uploadControl)} />
      {uploadControl}
      {isPlayable && (
        <View className="size-14 items-center justify-center rounded-full bg-media-overlay pl-1">
          <Icon name="play" size={26} color="onMedia" />
        </View>
      )}
    </View>
  );
}
