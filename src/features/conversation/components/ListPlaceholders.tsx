import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Skeleton } from '@shared/components';

const SKELETON_BUBBLES = [
  'h-14 w-3/5 rounded-tl-md',
  'h-10 w-2/5 rounded-tl-md',
  'h-10 w-1/2 self-end rounded-br-md',
  'h-20 w-2/3 rounded-tl-md',
  'h-14 w-3/5 self-end rounded-br-md',
];

export function MessageListSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end overflow-hidden">
      <Skeleton>
        <View className="gap-2.5 p-3">
          {SKELETON_BUBBLES.map(shape => (
            <View key={shape} className={clsx('rounded-card bg-bubble-other', shape)} />
          ))}
        </View>
      </Skeleton>
    </View>
  );
}

/** Puts an empty or error state on a card, so that it is readable over any wallpaper. */
export function ListNotice({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: 24 }}>
      <View className="rounded-sheet bg-background py-4">{children}</View>
    </ScrollView>
  );
}
