import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import type { VideoViewProps } from '@platform';

export function VideoView({
  ref,
  source,
  isPaused,
  isMuted,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({ seekTo: positionSec => videoRef.current?.seek(positionSec) }));

  const uri = 'url' in source ? source.url : source.uri;
  const headers = 'url' in source ? source.headers : undefined;
  const videoSource = useMemo(() => ({ uri, headers, shouldCache: false }), [uri, headers]);

  return (
    <Video
      ref={videoRef}
      source={videoSource}
      paused={isPaused}
      muted={isMuted}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      // The built-in controls open a window without FLAG_SECURE. The patch secures the surface.
      controls={false}
      allowsExternalPlayback={false}
      onLoad={({ duration }) => onLoad(duration)}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onEnd={onEnd}
      onError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
