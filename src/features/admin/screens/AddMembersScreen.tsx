import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorText } from '@shared/api';
import { Button, EmptyState, ErrorText, Notice, showSuccessToast } from '@shared/components';
import type { ScreenProps } from '@shared/navigation';

import { AdminPage } from '../components/AdminPage';
import { PeoplePicker } from '../components/PeoplePicker';
import { QueryContent } from '../components/QueryContent';
import { useAdminGroups, useUsers } from '../hooks/adminQueries';
import { useAdminMutation } from '../hooks/useAdminMutation';
import { useListItem } from '../hooks/useListItem';
import { addGroupMembers } from '../services/adminService';

export function AddMembersScreen({ navigation, route }: ScreenProps<'AddMembers'>): ReactElement {
  const { t } = useTranslation('admin');
  const { groupId } = route.params;
  const usersQuery = useUsers();
  const groupsQuery = useAdminGroups();
  const group = useListItem(groupsQuery, ({ id }) => id === groupId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const addition = useAdminMutation((api, userIds: string[]) =>
    addGroupMembers(api, groupId, userIds),
  );

  const memberIds = new Set(group?.members.map(member => member.userId));
  // Selected users stay listed while their requests complete one by one.
  const candidates = (usersQuery.data ?? []).filter(
    ({ id, status }) =>
      selectedIds.includes(id) || (status !== 'deactivated' && !memberIds.has(id)),
  );
  const count = selectedIds.length;

  function submitSelection(): void {
    addition.mutate(selectedIds, {
      onSuccess: () => {
        showSuccessToast(t('addMembers.done', { count }));
        navigation.goBack();
      },
    });
  }

  const emptyState = (
    <EmptyState
      icon="people-outline"
      title={t('addMembers.emptyTitle')}
      message={t('addMembers.emptyMessage')}
      action={
        <Button
          variant="tinted"
          label={t('members.inviteFirst')}
          onPress={() => navigation.replace('NewInvitation', { groupId })}
        />
      }
    />
  );

  return (
    <AdminPage
      title={t('addMembers.title')}
      action={
        candidates.length > 0 && (
          <Button
            isInHeader
            label={count === 0 ? t('addMembers.submit') : t('addMembers.submitCount', { count })}
            isDisabled={count === 0}
            isLoading={addition.isPending}
            onPress={submitSelection}
            className="mr-2"
          />
        )
      }
    >
      <QueryContent
        queries={[usersQuery, groupsQuery]}
        emptyState={candidates.length === 0 && emptyState}
      >
        <View className="gap-3 px-5 pb-4 pt-1">
          <Notice icon="eye-outline" message={t('addMembers.historyNote')} />
          {addition.error && <ErrorText message={getErrorText(addition.error)} />}
        </View>
        <PeoplePicker users={candidates} selectedIds={selectedIds} onChange={setSelectedIds} />
      </QueryContent>
    </AdminPage>
  );
}
