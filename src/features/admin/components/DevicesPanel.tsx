import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@shared/api';
import { CardList, type CardSection } from '@shared/components';
import { useCurrentUser } from '@shared/session';
import { groupItems } from '@shared/utils/groupItems';
import { sortPeople } from '@shared/utils/sortPeople';

import { useDevices } from '../hooks/adminQueries';
import { filterByText } from '../services/directory';
import { AdminDeviceRow } from './AdminDeviceRow';
import { DeviceReview } from './DeviceReview';
import { NameFilter, NoMatches } from './NameFilter';
import { QueryContent } from './QueryContent';
import { RevokeDeviceSheet } from './RevokeDeviceSheet';

function createOwnerSections(devices: Device[], currentUserId: string): CardSection[] {
  const owners = [...groupItems(devices, device => device.userId)].map(([id, ownDevices]) => ({
    id,
    displayName: ownDevices[0].userName,
    ownDevices,
  }));
  return sortPeople(owners, owner => owner.id === currentUserId).map(owner => ({
    key: owner.id,
    title: owner.displayName,
    rows: owner.ownDevices.map(device => ({
      key: device.id,
      content: <AdminDeviceRow device={device} />,
    })),
  }));
}

export function DevicesPanel(): ReactElement {
  const { t } = useTranslation('admin');
  const currentUser = useCurrentUser();
  const devicesQuery = useDevices();
  const [filterText, setFilterText] = useState('');
  const [deviceToRevoke, setDeviceToRevoke] = useState<Device | null>(null);

  const devices = devicesQuery.data ?? [];
  const matches = filterByText(devices, filterText, item => `${item.userName} ${item.label}`);
  const flaggedRows = matches
    .filter(device => device.unusual)
    .map(device => ({
      key: device.id,
      content: (
        <>
          <AdminDeviceRow
            device={device}
            title={t('devices.ownerAndLabel', { name: device.userName, label: device.label })}
          />
          <DeviceReview
            key={device.id}
            device={device}
            onRevoke={() => setDeviceToRevoke(device)}
          />
        </>
      ),
    }));
  const otherDevices = matches.filter(device => !device.unusual);

  return (
    <QueryContent queries={[devicesQuery]}>
      <NameFilter itemCount={devices.length} value={filterText} onChange={setFilterText} />
      <CardList
        sections={[
          { key: 'flagged', title: t('devices.flagged'), rows: flaggedRows },
          ...createOwnerSections(otherDevices, currentUser.id),
        ]}
        emptyState={<NoMatches />}
      />
      <RevokeDeviceSheet device={deviceToRevoke} onClose={() => setDeviceToRevoke(null)} />
    </QueryContent>
  );
}
