import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

/** Pulses its children, which are `bg-fill-strong` shapes of the content that is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

/** The shape of a `SectionLabel` inside a `Skeleton`. */
export function LabelSkeleton(): ReactElement {
  return <View className="mb-2.5 ml-1 h-3.5 w-28 rounded-full bg-fill-strong" />;
}

interface ListSkeletonProps {
  rowCount?: number;
  hasLabel?: boolean;
}

/** The loading state of a `Card` of `ListRow`s. */
export function ListSkeleton({ rowCount = 5, hasLabel = false }: ListSkeletonProps): ReactElement {
  return (
    <Skeleton>
      {hasLabel && <LabelSkeleton />}
      <Card>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} className="h-[66px] flex-row items-center gap-3 px-4">
            <View className="size-10 rounded-full bg-fill-strong" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-2/5 rounded-full bg-fill-strong" />
              <View className="h-3 w-3/5 rounded-full bg-fill-strong" />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
