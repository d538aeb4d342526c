import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentPadding } from './useContentPadding';

/** Keeps a field's error line and the button below it above the keyboard. */
const KEYBOARD_CLEARANCE = 96;

function useContentStyle(): ViewStyle {
  return { flexGrow: 1, gap: 20, ...useContentPadding() };
}

/** A screen's scrolling body, with the screen padding and a gap between its children. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={useContentStyle()}>{children}</ScrollView>;
}

/** A `ScrollContent` that keeps the focused field above the keyboard. */
export function FormContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
