import { useEffect, useRef, useState } from 'react';

import type { VideoHandle, VideoViewProps } from '@platform';
import { usePlatform } from '@shared/hooks';

export interface VideoPlayback {
  viewProps: Omit<VideoViewProps, 'source'>;
  status: 'loading' | 'ready' | 'failed';
  isPaused: boolean;
  isMuted: boolean;
  positionSec: number;
  durationSec: number;
  togglePause(): void;
  toggleMute(): void;
  seekTo(positionSec: number): void;
  retry(): void;
}

/** The state of one `VideoView`, which pauses when the app leaves the foreground. */
export function useVideoPlayback(startsPaused: boolean, onLoad?: () => void): VideoPlayback {
  const { lifecycle } = usePlatform();
  const ref = useRef<VideoHandle>(null);
  const [status, setStatus] = useState<VideoPlayback['status']>('loading');
  const [isPaused, setIsPaused] = useState(startsPaused);
  const [isMuted, setIsMuted] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const [durationSec, setDurationSec] = useState(0);
  const hasEndedRef = useRef(false);

  useEffect(
    () => lifecycle.subscribe(isForeground => isForeground || setIsPaused(true)),
    [lifecycle],
  );

  function seekTo(targetSec: number): void {
    const boundedSec = Math.min(Math.max(targetSec, 0), durationSec);
    hasEndedRef.current = false;
    ref.current?.seekTo(boundedSec);
    setPositionSec(boundedSec);
  }

  return {
    viewProps: {
      ref,
      isPaused,
      isMuted,
      onLoad: loadedDurationSec => {
        setDurationSec(loadedDurationSec);
        setStatus('ready');
        // A retry mounts a new view, which would start from the beginning.
        if (status === 'loading' && positionSec > 0) ref.current?.seekTo(positionSec);
        onLoad?.();
      },
      onProgress: setPositionSec,
      onEnd: () => {
        hasEndedRef.current = true;
        setPositionSec(durationSec);
        setIsPaused(true);
      },
      onError: () => setStatus('failed'),
    },
    status,
    isPaused,
    isMuted,
    positionSec,
    durationSec,
    togglePause: () => {
      if (hasEndedRef.current) seekTo(0);
      setIsPaused(!isPaused);
    },
    toggleMute: () => setIsMuted(!isMuted),
    seekTo,
    retry: () => setStatus('loading'),
  };
}
