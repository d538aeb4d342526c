import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@shared/components';
import type { OutboxEntry } from '@shared/outbox';
import { useServices } from '@shared/services';

import { useChatContext } from '../hooks/useChatContext';

interface FailureButtonProps {
  label: string;
  isError?: boolean;
  onPress: () => void;
}

function FailureButton({ label, isError = false, onPress }: FailureButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 shrink justify-center py-2 active:opacity-60"
    >
      <View className={`rounded-[14px] px-3 py-1.5 ${isError ? 'bg-danger-tint' : 'bg-card'}`}>
        <Text variant="captionStrong" color={isError ? 'danger' : 'text'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface DeliveryFailureProps {
  entry: OutboxEntry;
  rowKey: string;
}

/** Says why a failed or rejected `entry` was not sent, and offers to retry or discard it. */
export function DeliveryFailure({ entry, rowKey }: DeliveryFailureProps): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const { outbox } = useServices();
  const { actions } = useChatContext();
  return (
    <View className="-my-1 max-w-full flex-row flex-wrap justify-end gap-x-1">
      {entry.state === 'rejected' ? (
        <FailureButton
          isError
          label={t(`common:errors.${entry.errorCode ?? 'unexpected'}`)}
          onPress={() => actions.openSheet('actions', rowKey)}
        />
      ) : (
        <FailureButton
          isError
          label={t('delivery.tapToRetry')}
          onPress={() => outbox.retryEntry(entry.clientId)}
        />
      )}
      <FailureButton
        label={t('actions.discard')}
        onPress={() => actions.openSheet('deletion', rowKey)}
      />
    </View>
  );
}
