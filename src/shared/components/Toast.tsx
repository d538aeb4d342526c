import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useTheme } from '@shared/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Keeps a toast below the header's title and buttons. */
const HEADER_CLEARANCE = 68;

function ToastBody({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  const { colors } = useTheme();
  const isError = type === 'error';
  useAnnouncement(isVisible ? text1 : null);
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className="pointer-events-none mx-5 min-h-12 max-w-[90%] flex-row items-center gap-2.5 rounded-[24px] bg-text px-4 py-3"
      style={{ boxShadow: `0 6px 24px ${colors.glow}` }}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'dangerInverse' : 'successInverse'}
      />
      <Text variant="secondaryMedium" color="background" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: params => <ToastBody {...params} />,
  error: params => <ToastBody {...params} />,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={top + HEADER_CLEARANCE} />;
}

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2000 });
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: 5000 });
}
