import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps a screen above the keyboard. The screen adds the bottom inset to its own content. */
export function KeyboardAvoidingContainer({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    // The keyboard covers the bottom inset, so the offset removes that padding while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
