import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const TIMING = { duration: 180 };

interface ZoomableViewProps {
  /** The width of the picture in `children`, divided by its height. */
  aspectRatio: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Pinch, double-tap and pan for a picture that is fitted into the parent. */
export function ZoomableView(props: ZoomableViewProps): ReactElement {
  const { aspectRatio, isZoomed, onZoomChange, children } = props;
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  const gesture = useMemo(() => {
    const pictureWidth = Math.min(width, height * aspectRatio);
    const pictureHeight = pictureWidth / aspectRatio;

    /** Animates to `nextScale`, at the offsets nearest to `x` and `y` that leave no gap. */
    const settleAt = (nextScale: number, x: number, y: number): void => {
      'worklet';
      const maxX = Math.max(0, (pictureWidth * nextScale - width) / 2);
      const maxY = Math.max(0, (pictureHeight * nextScale - height) / 2);
      scale.set(withTiming(nextScale, TIMING));
      offsetX.set(withTiming(clamp(x, -maxX, maxX), TIMING));
      offsetY.set(withTiming(clamp(y, -maxY, maxY), TIMING));
      scheduleOnRN(onZoomChange, nextScale > 1);
    };

    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        const factor = clamp(scale.get() * scaleChange, 0.7, MAX_SCALE) / scale.get();
        // The point between the fingers stays where it is.
        offsetX.set(offsetX.get() * factor + (focalX - width / 2) * (1 - factor));
        offsetY.set(offsetY.get() * factor + (focalY - height / 2) * (1 - factor));
        scale.set(scale.get() * factor);
      })
      .onEnd(() => settleAt(Math.max(1, scale.get()), offsetX.get(), offsetY.get()));

    const pan = Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        offsetX.set(offsetX.get() + changeX);
        offsetY.set(offsetY.get() + changeY);
      })
      .onEnd(({ velocityX, velocityY }) => {
        const x = offsetX.get() + velocityX / 10;
        settleAt(Math.max(1, scale.get()), x, offsetY.get() + velocityY / 10);
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }) => {
        const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
        settleAt(nextScale, (x - width / 2) * (1 - nextScale), (y - height / 2) * (1 - nextScale));
      });

    return Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  }, [aspectRatio, height, isZoomed, offsetX, offsetY, onZoomChange, scale, width]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1"
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
