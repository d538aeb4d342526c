import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { VideoViewProps } from '@platform';
import { ApiError } from '@shared/api';
import { Button, EmptyState, ErrorState, Icon, IconButton, Text } from '@shared/components';
import { usePlatform } from '@shared/hooks';
import { useConnectionProblem } from '@shared/realtime';
import { formatDuration } from '@shared/utils/formatDuration';

import { useVideoPlayback, type VideoPlayback } from '../../hooks/useVideoPlayback';
import { Picture } from '../Picture';
import { LoadingOverlay } from './LoadState';
import { SeekBar } from './SeekBar';

function TimeLabel({ timeSec }: { timeSec: number }): ReactElement {
  return (
    <Text variant="captionStrong" color="textSecondary" style={{ fontVariant: ['tabular-nums'] }}>
      {formatDuration(timeSec)}
    </Text>
  );
}

function VideoControls({ playback }: { playback: VideoPlayback }): ReactElement {
  const { t } = useTranslation('media');
  const { isPaused, isMuted, positionSec, durationSec } = playback;
  return (
    <View className="mx-3 mt-2 flex-row items-center rounded-sheet bg-card px-1 py-0.5">
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        color="text"
        label={t(isPaused ? 'viewer.play' : 'viewer.pause')}
        onPress={playback.togglePause}
      />
      <View className="flex-1 flex-row items-center gap-3.5">
        <TimeLabel timeSec={positionSec} />
        <SeekBar positionSec={positionSec} durationSec={durationSec} onSeek={playback.seekTo} />
        <TimeLabel timeSec={durationSec} />
      </View>
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        color="text"
        label={t(isMuted ? 'viewer.unmute' : 'viewer.mute')}
        onPress={playback.toggleMute}
      />
    </View>
  );
}

function VideoFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const problem = useConnectionProblem();
  if (problem) return <ErrorState error={new ApiError(problem)} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="videocam-off-outline"
      tone="warning"
      title={t('viewer.failed')}
      message={t('viewer.videoFailed')}
      action={<Button label={t('common:actions.retry')} onPress={onRetry} />}
    />
  );
}

interface VideoPlayerProps {
  source: VideoViewProps['source'];
  posterUri: string | undefined;
  startsPaused?: boolean;
  onLoad?: () => void;
}

/** The controls are the app's own, because Android's full-screen player lacks screen protection. */
export function VideoPlayer(props: VideoPlayerProps): ReactElement {
  const { source, posterUri, startsPaused = false, onLoad } = props;
  const { VideoView } = usePlatform().mediaViews;
  const playback = useVideoPlayback(startsPaused, onLoad);
  const { status, isPaused } = playback;
  if (status === 'failed') return <VideoFailure onRetry={playback.retry} />;

  return (
    <View className="flex-1">
      <View className="flex-1">
        <VideoView source={source} {...playback.viewProps} />
        {status === 'loading' && <Picture uri={posterUri} fit="contain" />}
        {status === 'loading' && <LoadingOverlay />}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={playback.togglePause}
          className="absolute inset-0 items-center justify-center"
        >
          {status === 'ready' && isPaused && (
            <View className="size-[72px] items-center justify-center rounded-full bg-media-overlay pl-1">
              <Icon name="play" size={34} color="onMedia" />
            </View>
          )}
        </Pressable>
      </View>
      <VideoControls playback={playback} />
    </View>
  );
}
