import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Device, getErrorText } from '@shared/api';
import { Button, ErrorText, showSuccessToast, Text } from '@shared/components';

import { useAdminMutation } from '../hooks/useAdminMutation';
import { reviewDevice } from '../services/adminService';

interface DeviceReviewProps {
  device: Device;
  hasAdvice?: boolean;
  onRevoke: () => void;
}

/** The reason for a device's Unusual flag, and the two ways to resolve it. */
export function DeviceReview({ device, hasAdvice, onRevoke }: DeviceReviewProps): ReactElement {
  const { t } = useTranslation('admin');
  const review = useAdminMutation(async api => {
    await reviewDevice(api, device.id);
    showSuccessToast(t('devices.reviewed'));
  });
  return (
    <View className="gap-3 px-4 pb-4">
      {device.unusualReason && (
        <Text variant="secondary" color="textSecondary">
          {t(`devices.reasons.${device.unusualReason}`, {
            name: device.userName,
            distance: Math.round((device.unusualDistanceKm ?? 0) / 10) * 10,
          })}
          {hasAdvice && ` ${t('devices.advice', { name: device.userName })}`}
        </Text>
      )}
      {review.error && <ErrorText message={getErrorText(review.error)} />}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          isCompact
          variant="secondary"
          label={t('devices.review')}
          isLoading={review.isPending}
          onPress={() => review.mutate()}
          className="min-w-[45%] grow"
        />
        <Button
          isCompact
          variant="danger"
          label={t('devices.revoke.action')}
          onPress={onRevoke}
          className="min-w-[45%] grow"
        />
      </View>
    </View>
  );
}
