import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CONTENT_GAP = 16;

/** Returns the padding that keeps the end of a list above the tab bar, or else the home bar. */
export function useBottomPadding(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return (tabBarHeight ?? bottom) + CONTENT_GAP;
}
