import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Attachment } from '@shared/outbox';

import { useStoredFileUri } from '../../hooks/usePictureUri';
import { Picture } from '../Picture';
import { PdfReader } from '../viewer/PdfReader';
import { VideoPlayer } from '../viewer/VideoPlayer';

/** Shows an attachment as its recipients will see it. */
export function AttachmentStage({ attachment }: { attachment: Attachment }): ReactElement {
  const uri = useStoredFileUri(attachment.path);
  const posterUri = useStoredFileUri(attachment.thumbnailPath);
  const { kind, fileName } = attachment;
  return (
    <View className="flex-1">
      {kind === 'photo' && <Picture uri={uri} fit="contain" label={fileName} />}
      {kind === 'video' && uri && (
        <VideoPlayer source={{ uri }} posterUri={posterUri} startsPaused />
      )}
      {kind === 'pdf' && uri && <PdfReader source={{ uri }} />}
    </View>
  );
}
