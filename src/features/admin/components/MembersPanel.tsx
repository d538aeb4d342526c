import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, type CardRow, EmptyState, PersonRow } from '@shared/components';
import { formatContact } from '@shared/forms';
import { useAppNavigation } from '@shared/navigation';

import { useInvitations, useUsers } from '../hooks/adminQueries';
import {
  type DirectoryEntry,
  filterByText,
  joinInvitations,
  partitionDirectory,
} from '../services/directory';
import { InvitationRow } from './InvitationRow';
import { NameFilter, NoMatches } from './NameFilter';
import { QueryContent } from './QueryContent';

export function MembersPanel(): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const usersQuery = useUsers();
  const invitationsQuery = useInvitations();
  const [filterText, setFilterText] = useState('');

  const users = usersQuery.data ?? [];
  const matches = filterByText(users, filterText, user => `${user.displayName} ${user.contact}`);
  const { waiting, active, withoutAccess } = partitionDirectory(
    joinInvitations(matches, invitationsQuery.data ?? []),
  );

  function createRow({ user, invitation }: DirectoryEntry): CardRow {
    return {
      key: user.id,
      content:
        user.status === 'invited' && invitation ? (
          <InvitationRow invitation={invitation} />
        ) : (
          <PersonRow
            userId={user.id}
            person={user}
            subtitle={formatContact(user.contact)}
            onPress={() => navigation.navigate('UserDetail', { userId: user.id })}
          />
        ),
    };
  }

  const firstInvitationPrompt = (
    <EmptyState
      icon="people-outline"
      title={t('members.aloneTitle')}
      message={t('members.aloneMessage')}
      action={
        <Button
          variant="tinted"
          label={t('members.inviteFirst')}
          onPress={() => navigation.navigate('NewInvitation')}
        />
      }
    />
  );

  return (
    <QueryContent queries={[usersQuery, invitationsQuery]}>
      <NameFilter itemCount={users.length} value={filterText} onChange={setFilterText} />
      <CardList
        sections={[
          { key: 'waiting', title: t('members.waiting'), rows: waiting.map(createRow) },
          {
            key: 'active',
            title: t('members.active', { count: active.length }),
            rows: active.map(createRow),
          },
          { key: 'other', title: t('members.withoutAccess'), rows: withoutAccess.map(createRow) },
        ]}
        emptyState={<NoMatches />}
        footer={users.length === 1 ? firstInvitationPrompt : null}
      />
    </QueryContent>
  );
}
