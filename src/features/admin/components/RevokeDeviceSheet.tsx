import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Device } from '@shared/api';
import { Switch, Text } from '@shared/components';
import { useCurrentUser, useSession } from '@shared/session';

import { revokeDevice, updateUser } from '../services/adminService';
import { userUpdates } from '../services/userActions';
import { type ConfirmableRequest, ConfirmRequestSheet } from './ConfirmRequestSheet';

interface RevokeDeviceSheetProps {
  /** Null closes the sheet. */
  device: Device | null;
  onClose: () => void;
}

export function RevokeDeviceSheet({ device, onClose }: RevokeDeviceSheetProps): ReactElement {
  const { t } = useTranslation('admin');
  const currentDeviceId = useSession(state => state.deviceId);
  const isOwnDevice = useCurrentUser().id === device?.userId;
  const [shouldDeactivate, setShouldDeactivate] = useState(false);

  function createRequest({ id, userId, userName: name, label }: Device): ConfirmableRequest {
    const ownMessage = t(`devices.revoke.${id === currentDeviceId ? 'current' : 'own'}Message`);
    const question = {
      title: t('devices.revoke.title', { label }),
      message: isOwnDevice ? ownMessage : t('devices.revoke.message', { name }),
    };
    // Deactivation ends all of the user's sessions in one transaction, this device's included.
    return shouldDeactivate
      ? {
          ...question,
          confirmLabel: t('devices.revoke.confirmBoth'),
          successMessage: t('user.deactivate.done', { name }),
          send: api => updateUser(api, userId, userUpdates.deactivate),
        }
      : {
          ...question,
          confirmLabel: t('devices.revoke.action'),
          successMessage: t('devices.revoke.done', { label }),
          send: api => revokeDevice(api, id),
        };
  }

  const offerLabel = t('devices.revoke.deactivate', { name: device?.userName ?? '' });
  return (
    <ConfirmRequestSheet
      request={device && createRequest(device)}
      onClose={() => {
        setShouldDeactivate(false);
        onClose();
      }}
    >
      {!isOwnDevice && (
        <View className="mb-2 rounded-card bg-background px-4 pb-4 pt-2">
          <View className="flex-row items-center gap-3">
            <Text variant="bodyMedium" className="flex-1">
              {offerLabel}
            </Text>
            <Switch label={offerLabel} isOn={shouldDeactivate} onChange={setShouldDeactivate} />
          </View>
          <Text variant="secondary" color="textSecondary">
            {t('devices.revoke.deactivateHint')}
          </Text>
        </View>
      )}
    </ConfirmRequestSheet>
  );
}
