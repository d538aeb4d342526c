import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AdminGroup, GroupMember } from '@shared/api';
import { ActionRow, Card, CardList, IconButton } from '@shared/components';
import { type ScreenProps, useAppNavigation } from '@shared/navigation';
import { useCurrentUser } from '@shared/session';

import { useGroupChanges } from '../hooks/useGroupChanges';
import { deleteGroup, removeGroupMember } from '../services/adminService';
import { filterByText } from '../services/directory';
import { type ConfirmableRequest, ConfirmRequestSheet } from '../components/ConfirmRequestSheet';
import { GroupPage } from '../components/GroupPage';
import { GroupRules } from '../components/GroupRules';
import { MemberPermissionsRow, PermissionHeadings } from '../components/MemberPermissionsRow';
import { MIN_FILTERED_ITEM_COUNT, NameFilter, NoMatches } from '../components/NameFilter';
import { Note } from '../components/Note';

interface GroupSettingsProps {
  savedGroup: AdminGroup;
  /** Shows only the members, under a search field. */
  isFiltering: boolean;
}

function GroupSettings({ savedGroup, isFiltering }: GroupSettingsProps): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const { group, submitChange } = useGroupChanges(savedGroup);
  const [filterText, setFilterText] = useState('');
  const [request, setRequest] = useState<ConfirmableRequest | null>(null);
  const hasPostColumn = group.postingPolicy === 'selected';

  function confirmRemoval({ userId, displayName: name }: GroupMember): void {
    setRequest({
      title: t('group.removeMember.title', { name, group: group.name }),
      message: t(`group.removeMember.${userId === currentUser.id ? 'ownMessage' : 'message'}`),
      confirmLabel: t('group.removeMember.action'),
      successMessage: t('group.removeMember.done', { name }),
      send: api => removeGroupMember(api, group.id, userId),
    });
  }

  function confirmDeletion(): void {
    setRequest({
      title: t('group.delete.title', { group: group.name }),
      message: t('group.delete.message'),
      confirmLabel: t('group.delete.action'),
      successMessage: t('group.delete.done', { group: group.name }),
      send: api => deleteGroup(api, group.id),
    });
  }

  const addRow = {
    key: 'add',
    content: (
      <ActionRow
        icon="person-add-outline"
        title={t('addMembers.title')}
        onPress={() => navigation.navigate('AddMembers', { groupId: group.id })}
      />
    ),
  };
  const memberRows = filterByText(group.members, filterText, member => member.displayName).map(
    member => ({
      key: member.userId,
      content: (
        <MemberPermissionsRow
          member={member}
          hasPostColumn={hasPostColumn}
          onChange={permissions => submitChange({ userId: member.userId, permissions })}
          onPress={() => confirmRemoval(member)}
        />
      ),
    }),
  );
  const footer = (
    <View className="-mt-3 gap-5">
      <Note text={t('group.membersHint')} />
      <Card>
        <ActionRow
          tone="danger"
          icon="trash-outline"
          title={t('group.delete.action')}
          onPress={confirmDeletion}
        />
      </Card>
    </View>
  );

  return (
    <>
      {isFiltering && (
        <NameFilter
          autoFocus
          itemCount={group.members.length}
          value={filterText}
          onChange={setFilterText}
        />
      )}
      <CardList
        hasStickyLabels
        header={
          isFiltering ? null : (
            <GroupRules group={group} onChange={rules => submitChange({ rules })} />
          )
        }
        sections={[
          { key: 'add', rows: isFiltering ? [] : [addRow] },
          {
            key: 'members',
            title: t('group.members'),
            titleTrailing: <PermissionHeadings hasPostColumn={hasPostColumn} />,
            rows: memberRows,
          },
        ]}
        emptyState={<NoMatches />}
        footer={isFiltering ? null : footer}
      />
      <ConfirmRequestSheet request={request} onClose={() => setRequest(null)} />
    </>
  );
}

export function GroupSettingsScreen({ route }: ScreenProps<'GroupSettings'>): ReactElement {
  const { t } = useTranslation('admin');
  const [isFiltering, setIsFiltering] = useState(false);
  return (
    <GroupPage
      title={t('group.title')}
      groupId={route.params.groupId}
      renderAction={group =>
        (isFiltering || group.members.length >= MIN_FILTERED_ITEM_COUNT) && (
          <IconButton
            icon={isFiltering ? 'close' : 'search-outline'}
            label={t(isFiltering ? 'filter.close' : 'filter.label')}
            onPress={() => setIsFiltering(!isFiltering)}
          />
        )
      }
    >
      {group => (
        // The key clears the search text and the scroll offset.
        <GroupSettings key={String(isFiltering)} savedGroup={group} isFiltering={isFiltering} />
      )}
    </GroupPage>
  );
}
