import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Device, getErrorText } from '@shared/api';
import {
  Button,
  Card,
  ConfirmSheet,
  DeviceRow,
  ErrorState,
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
          <Card className="py-1">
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
                    <Button
                      variant="danger"
                      isCompact
                      label={t('signOut.action')}
                      accessibilityLabel={t('devices.signOutLabel', { label: device.label })}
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
