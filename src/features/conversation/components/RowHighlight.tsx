import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useTheme } from '@shared/theme';

import { useChatContext } from '../hooks/useChatContext';

const HIGHLIGHT_DURATION_MS = 2500;

/** Tints the row from `top` down after a quote or search result led to it, for a limited time. */
export function RowHighlight({ top }: { top: number }): ReactElement {
  const { colors } = useTheme();
  const { store } = useChatContext();
  useEffect(() => {
    const timeout = setTimeout(
      () => store.setState({ highlightedSequence: null }),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [store]);
  return (
    <Animated.View
      testID="row-highlight"
      entering={FadeIn.duration(180)}
      style={[styles.highlight, { top, backgroundColor: colors.glow }]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', bottom: 0, left: 0, right: 0 },
});
