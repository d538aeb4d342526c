import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** True from `LARGE_FONT_SCALE`, where a crowded row omits its avatar to widen its text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
