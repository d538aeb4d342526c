import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Spinner, Text } from '@shared/components';

interface PageStatusProps {
  isLoading: boolean;
  hasError: boolean;
  onRetry: () => void;
}

/** Progress or failure at an end of the list. Its height is the same in every state. */
export const PageStatus = memo(function PageStatus({
  isLoading,
  hasError,
  onRetry,
}: PageStatusProps): ReactElement {
  const { t } = useTranslation('conversation');
  return (
    <View className="min-h-11 items-center justify-center">
      {isLoading && (
        <View className="rounded-full bg-card p-1.5">
          <Spinner />
        </View>
      )}
      {hasError && !isLoading && (
        <Pressable
          role="button"
          onPress={onRetry}
          className="min-h-11 justify-center active:opacity-60"
        >
          <View className="rounded-full bg-card px-3 py-1.5">
            <Text variant="captionStrong" color="primary">
              {t('list.pageFailed')}
            </Text>
          </View>
        </Pressable>
      )}
    </View>
  );
});
