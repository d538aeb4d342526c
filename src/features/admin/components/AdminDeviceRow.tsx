import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@shared/api';
import { Badge, DeviceRow } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';

export function AdminDeviceRow({
  device,
  title,
}: {
  device: Device;
  title?: string;
}): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  return (
    <DeviceRow
      device={device}
      title={title}
      isWarning={device.unusual}
      badge={device.unusual && <Badge tone="warning" label={t('devices.unusual')} />}
      onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
    />
  );
}
