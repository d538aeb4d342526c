import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@shared/api';
import { useDateFormats } from '@shared/hooks';
import { useSession } from '@shared/session';

import { Badge } from './Badge';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Text } from './Text';

const ACTIVE_MINUTES = 2;

/** Returns "Near Lisbon", or why the device has no area. */
export function useDeviceArea({ areaName, lastApproxLat, locationConsent }: Device): string {
  const { t } = useTranslation();
  if (areaName !== null) return t('devices.near', { areaName });
  if (lastApproxLat !== null) return t('devices.remoteArea');
  return t(locationConsent ? 'devices.locationUnknown' : 'devices.locationNotShared');
}

interface DeviceRowProps {
  device: Device;
  /** Defaults to the device's label. */
  title?: string;
  /** Shown in addition to the current device's badge. */
  badge?: ReactNode;
  trailing?: ReactNode;
  isWarning?: boolean;
  onPress?: () => void;
}

export function DeviceRow({
  device,
  title = device.label,
  badge,
  trailing,
  isWarning = false,
  onPress,
}: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatElapsed } = useDateFormats();
  const area = useDeviceArea(device);
  const isCurrent = useSession(state => state.deviceId === device.id);
  const isActive = differenceInMinutes(Date.now(), device.lastSeenAt) < ACTIVE_MINUTES;
  const isTablet = /pad|\btab/i.test(device.label);
  return (
    <ListRow
      title={title}
      subtitle={
        isCurrent ? (
          area
        ) : (
          <>
            {`${area} · `}
            <Text variant="secondary" color={isActive ? 'success' : 'textSecondary'}>
              {isActive ? t('devices.activeNow') : formatElapsed(device.lastSeenAt)}
            </Text>
          </>
        )
      }
      leading={
        <IconTile
          icon={isTablet ? 'tablet-portrait-outline' : 'phone-portrait-outline'}
          tone={isWarning ? 'warning' : 'primary'}
        />
      }
      detail={
        isCurrent ? (
          <>
            {badge}
            <Badge label={t('devices.thisDevice')} />
          </>
        ) : (
          badge
        )
      }
      trailing={trailing}
      onPress={onPress}
    />
  );
}
