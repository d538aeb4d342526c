import type { ViewStyle } from 'react-native';

import { useBottomPadding } from './useBottomPadding';

const SCREEN_PADDING = 20;

/** Returns the padding of a screen's scrolling content. */
export function useContentPadding(): ViewStyle {
  const paddingBottom = useBottomPadding();
  // Legend List's web build ignores `paddingHorizontal`.
  return { paddingLeft: SCREEN_PADDING, paddingRight: SCREEN_PADDING, paddingBottom };
}
