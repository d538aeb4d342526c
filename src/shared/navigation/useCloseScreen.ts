import { StackActions, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Removes the calling screen from the stack once `shouldClose`, also from below other screens. */
export function useCloseScreen(shouldClose: boolean): void {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (!shouldClose) return;
    const stack = navigation.getState();
    if (stack.routes.some(route => route.key === key)) {
      navigation.dispatch({ ...StackActions.pop(), source: key, target: stack.key });
    }
  }, [shouldClose, navigation, key]);
}
