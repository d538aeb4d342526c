import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@shared/api';
import {
  ActionRow,
  Avatar,
  Card,
  IconHalo,
  IconTile,
  ListRow,
  ProfileHeader,
  ScrollContent,
  Section,
  useDeviceArea,
} from '@shared/components';
import { useDateFormats } from '@shared/hooks';
import { type ScreenProps, useAppNavigation } from '@shared/navigation';

import { AdminPage } from '../components/AdminPage';
import { DeviceReview } from '../components/DeviceReview';
import { QueryContent } from '../components/QueryContent';
import { RevokeDeviceSheet } from '../components/RevokeDeviceSheet';
import { useDevices } from '../hooks/adminQueries';
import { useListItem } from '../hooks/useListItem';

function DeviceArea({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation('admin');
  const { lastApproxLat, lastApproxLon } = device;
  const coordinates =
    lastApproxLat !== null && lastApproxLon !== null
      ? t('devices.coordinates', {
          latitude: lastApproxLat.toFixed(1),
          longitude: lastApproxLon.toFixed(1),
        })
      : undefined;
  return (
    <Section title={t('devices.area')} footer={coordinates && t('devices.areaNote')}>
      <Card>
        <ListRow
          title={useDeviceArea(device)}
          subtitle={coordinates}
          leading={<IconTile icon="location-outline" />}
        />
      </Card>
    </Section>
  );
}

function DeviceDetail({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useDateFormats();
  const [isRevoking, setIsRevoking] = useState(false);
  return (
    <ScrollContent>
      <ProfileHeader
        picture={
          <IconHalo icon="phone-portrait-outline" tone={device.unusual ? 'warning' : 'primary'} />
        }
        title={device.label}
        subtitle={t(`devices.platforms.${device.platform}`)}
      />
      {device.unusual && (
        <Card>
          <ListRow
            title={t('devices.unusualTitle')}
            titleColor="warning"
            leading={<IconTile icon="warning-outline" tone="warning" />}
          />
          <DeviceReview hasAdvice device={device} onRevoke={() => setIsRevoking(true)} />
        </Card>
      )}
      <Card>
        <ListRow
          title={t('devices.owner')}
          subtitle={device.userName}
          leading={<Avatar id={device.userId} name={device.userName} size={38} />}
          onPress={() => navigation.navigate('UserDetail', { userId: device.userId })}
        />
        <ListRow
          title={t('devices.lastSeen')}
          subtitle={formatDayAndTime(device.lastSeenAt)}
          leading={<IconTile icon="time-outline" />}
        />
        <ListRow
          title={t('devices.signedIn')}
          subtitle={formatDayAndTime(device.createdAt)}
          leading={<IconTile icon="log-in-outline" />}
        />
      </Card>
      <DeviceArea device={device} />
      {!device.unusual && (
        <Card>
          <ActionRow
            tone="danger"
            icon="log-out-outline"
            title={t('devices.revoke.action')}
            onPress={() => setIsRevoking(true)}
          />
        </Card>
      )}
      <RevokeDeviceSheet device={isRevoking ? device : null} onClose={() => setIsRevoking(false)} />
    </ScrollContent>
  );
}

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>): ReactElement {
  const { t } = useTranslation('admin');
  const devicesQuery = useDevices();
  const device = useListItem(devicesQuery, ({ id }) => id === route.params.deviceId);
  return (
    <AdminPage title={t('devices.title')}>
      <QueryContent queries={[devicesQuery]}>
        {device && <DeviceDetail device={device} />}
      </QueryContent>
    </AdminPage>
  );
}
