import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDuration } from '@shared/utils/formatDuration';

const ACCESSIBILITY_STEP_SEC = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation('media');
  const [width, setWidth] = useState(1);
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const fraction = draggedFraction ?? (durationSec > 0 ? positionSec / durationSec : 0);
  const getFraction = (x: number): number => Math.min(Math.max(x / width, 0), 1);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ x }) => setDraggedFraction(getFraction(x)))
    .onEnd(({ x }) => onSeek(getFraction(x) * durationSec))
    .onFinalize(() => setDraggedFraction(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onSeek(getFraction(x) * durationSec));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('viewer.seek')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(positionSec)}
        aria-valuetext={formatDuration(positionSec)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSeek(positionSec + direction * ACCESSIBILITY_STEP_SEC);
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-11 flex-1 justify-center"
      >
        <View className="h-1 rounded-full bg-fill-strong">
          <View className="h-1 rounded-full bg-primary" style={{ width: fraction * width }} />
        </View>
        <View
          className="absolute size-3.5 rounded-full bg-primary"
          style={{ left: fraction * width - 7 }}
        />
      </View>
    </GestureDetector>
  );
}
