import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  variant?: 'danger' | 'primary';
  isLoading?: boolean;
  errorMessage?: string;
  /** Options between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  variant = 'danger',
  isLoading,
  errorMessage,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View className="gap-3 px-5">
        <Text color="textSecondary" className="pb-2">
          {message}
        </Text>
        {children}
        {errorMessage !== undefined && <ErrorText message={errorMessage} />}
        <Button variant={variant} label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
        <Button variant="secondary" label={cancelLabel ?? t('actions.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
