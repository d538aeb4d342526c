import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Device, getErrorText } from '@shared/api';
import {
  Card,
  ConfirmSheet,
  DeviceRow,
  ErrorState,
  IconButton,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  showSuccessToast,
} from '@shared/components';
import { useSession } from '@shared/session';

import { useDeviceSignOut, useMyDevices } from '../hooks/useMyDevices';

export function MyDevicesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const currentDeviceId = useSession(state => state.deviceId);
  const { data: devices, error, isPending, refetch } = useMyDevices();
  const signOut = useDeviceSignOut();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);
  const currentDevice = devices?.find(({ id }) => id === currentDeviceId);
  const otherDevices = devices?.filter(({ id }) => id !== currentDeviceId) ?? [];

  function closeSheet(): void {
    setSelectedDevice(null);
    signOut.reset();
  }

  function confirmSignOut(): void {
    if (!selectedDevice) return;
    signOut.mutate(selectedDevice.id, {
      onSuccess: () => {
        closeSheet();
        showSuccessToast(t('devices.signedOut'));
      },
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('devices.title')} />
      <ScrollContent>
        {isPending && <ListSkeleton rowCount={2} />}
        {error && !devices && <ErrorState error={error} onRetry={refetch} />}
        {currentDevice && (
          <Card>
            <DeviceRow device={currentDevice} />
          </Card>
        )}
        {devices && (
          <Section
            title={t('devices.others')}
            footer={t(otherDevices.length > 0 ? 'devices.footer' : 'devices.noOthers')}
          >
            <Card>
              {otherDevices.map(device => (
                <DeviceRow
                  key={device.id}
                  device={device}
                  trailing={
                    <IconButton
                      icon="log-out-outline"
                      variant="filled"
                      color="danger"
                      label={t('devices.signOutLabel', { label: device.label })}
                      onPress={() => setSelectedDevice(device)}
                    />
                  }
                />
              ))}
            </Card>
          </Section>
        )}
      </ScrollContent>
      <ConfirmSheet
        isOpen={selectedDevice !== null}
        onClose={closeSheet}
        title={t('devices.confirmTitle', { label: selectedDevice?.label })}
        message={t('devices.confirmMessage')}
        confirmLabel={t('devices.confirm')}
        isLoading={signOut.isPending}
        errorMessage={signOut.error ? getErrorText(signOut.error) : undefined}
        onConfirm={confirmSignOut}
      />
    </Screen>
  );
}
