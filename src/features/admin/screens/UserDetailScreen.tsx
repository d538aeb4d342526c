import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@shared/api';
import { Avatar, Badge, Card, ProfileHeader, ScrollContent, Section } from '@shared/components';
import { formatContact } from '@shared/forms';
import { usePersonName } from '@shared/hooks';
import type { ScreenProps } from '@shared/navigation';

import { AdminDeviceRow } from '../components/AdminDeviceRow';
import { AdminPage } from '../components/AdminPage';
import { Note } from '../components/Note';
import { QueryContent } from '../components/QueryContent';
import { UserAccess } from '../components/UserAccess';
import { UserGroups } from '../components/UserGroups';
import { useAdminGroups, useDevices, useUsers } from '../hooks/adminQueries';
import { useListItem } from '../hooks/useListItem';

function UserHeader({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isDeactivated = user.status === 'deactivated';
  return (
    <ProfileHeader
      picture={<Avatar id={user.id} name={user.displayName} size={84} isInactive={isDeactivated} />}
      title={usePersonName(user.id, user.displayName)}
      subtitle={formatContact(user.contact)}
    >
      <Badge label={t(`roles.${user.role}`)} />
      <Badge label={t(`statuses.${user.status}`)} tone={isDeactivated ? 'danger' : 'neutral'} />
    </ProfileHeader>
  );
}

export function UserDetailScreen({ route }: ScreenProps<'UserDetail'>): ReactElement {
  const { t } = useTranslation('admin');
  const { userId } = route.params;
  const usersQuery = useUsers();
  const groupsQuery = useAdminGroups();
  const devicesQuery = useDevices();
  const user = useListItem(usersQuery, ({ id }) => id === userId);
  const devices = devicesQuery.data?.filter(device => device.userId === userId) ?? [];

  return (
    <AdminPage title={t('user.title')}>
      <QueryContent queries={[usersQuery, groupsQuery, devicesQuery]}>
        {user && (
          <ScrollContent>
            <UserHeader user={user} />
            <UserGroups user={user} groups={groupsQuery.data ?? []} />
            <Section title={t('user.devices')}>
              <Card>
                {devices.length === 0 && <Note text={t('user.noDevices')} className="mx-3 py-4" />}
                {devices.map(device => (
                  <AdminDeviceRow key={device.id} device={device} />
                ))}
              </Card>
            </Section>
            <UserAccess user={user} users={usersQuery.data ?? []} />
          </ScrollContent>
        )}
      </QueryContent>
    </AdminPage>
  );
}
