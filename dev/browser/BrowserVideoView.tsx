import axios from 'axios';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import type { RemoteSource, VideoViewProps } from '@platform';

/** A `<video>` element cannot send headers, so a remote source is read into memory first. */
function usePlayableUri(source: VideoViewProps['source'], onError: () => void): string | undefined {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(onError);
  const serializedSource = 'url' in source ? JSON.stringify(source) : null;

  useEffect(() => {
    if (serializedSource === null) return;
    const { url, headers } = JSON.parse(serializedSource) as RemoteSource;
    const controller = new AbortController();
    let createdUrl = '';
    axios.get<Blob>(url, { headers, responseType: 'blob', signal: controller.signal }).then(
      response => setObjectUrl((createdUrl = URL.createObjectURL(response.data))),
      error => axios.isCancel(error) || reportError(),
    );
    return () => {
      controller.abort();
      URL.revokeObjectURL(createdUrl);
    };
  }, [serializedSource]);

  return 'uri' in source ? source.uri : objectUrl;
}

export function BrowserVideoView({ ref, isPaused, ...props }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const uri = usePlayableUri(props.source, props.onError);

  useImperativeHandle(ref, () => ({
    seekTo: positionSec => {
      if (videoRef.current) videoRef.current.currentTime = positionSec;
    },
  }));

  useEffect(() => {
    if (isPaused) videoRef.current?.pause();
    // `play` rejects when a pause interrupts it. A decoding failure arrives as an error event.
    else if (uri) videoRef.current?.play().catch(console.warn);
  }, [isPaused, uri]);

  return (
    <video
      ref={videoRef}
      src={uri}
      muted={props.isMuted}
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
      onLoadedMetadata={event => props.onLoad(event.currentTarget.duration)}
      onTimeUpdate={event => props.onProgress(event.currentTarget.currentTime)}
      onEnded={props.onEnd}
      onError={props.onError}
    />
  );
}
