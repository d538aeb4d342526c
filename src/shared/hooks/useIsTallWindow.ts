import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 720;

/** False on small phones and with large text, where illustrations shrink to leave room. */
export function useIsTallWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
}
