import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@shared/components';

const ROW_COUNT = 5;

export function ChatsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-2.5">
        {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
          <View
            key={rowIndex}
            className="h-20 flex-row items-center gap-3 rounded-card bg-card p-3.5"
          >
            <View className="size-[52px] rounded-input bg-fill-strong" />
            <View className="flex-1 gap-2.5">
              <View className="h-4 w-1/2 rounded-full bg-fill-strong" />
              <View className="h-3 w-4/5 rounded-full bg-fill-strong" />
            </View>
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
