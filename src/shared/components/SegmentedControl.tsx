import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@shared/theme';

import { Text } from './Text';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  hasDot?: boolean;
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[22px] bg-fill"
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            className="min-h-11 min-w-[30%] grow p-1 active:opacity-70"
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-full px-2 py-1',
                isSelected ? 'bg-primary' : 'bg-transparent',
              )}
            >
              <Text
                variant="secondaryStrong"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                color={isSelected ? 'onPrimary' : 'textSecondary'}
              >
                {segment.label}
              </Text>
              {segment.hasDot && !isSelected && (
                <View className="size-2 rounded-full bg-attention" />
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
