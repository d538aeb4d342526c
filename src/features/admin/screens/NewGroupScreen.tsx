import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorText } from '@shared/api';
import { Button, DiscardChangesGuard, ErrorText, FormTextField } from '@shared/components';
import type { ScreenProps } from '@shared/navigation';
import { useCurrentUser } from '@shared/session';

import { AdminPage } from '../components/AdminPage';
import { PeoplePicker } from '../components/PeoplePicker';
import { QueryContent } from '../components/QueryContent';
import { useUsers } from '../hooks/adminQueries';
import { useAdminMutation } from '../hooks/useAdminMutation';
import { createGroup } from '../services/adminService';
import { createGroupNameSchema } from '../services/formSchemas';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation('admin');
  const currentUser = useCurrentUser();
  const usersQuery = useUsers();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createGroupNameSchema()),
    defaultValues: { name: '' },
  });
  const creation = useAdminMutation(createGroup);
  const candidates = (usersQuery.data ?? []).filter(
    ({ id, status }) => id !== currentUser.id && status !== 'deactivated',
  );

  // Navigating after the render lets the discard guard see that the form is saved.
  const groupId = creation.data?.id;
  useEffect(() => {
    if (groupId) navigation.replace('GroupSettings', { groupId });
  }, [groupId, navigation]);

  return (
    <AdminPage
      title={t('groups.new')}
      action={
        <Button
          isInHeader
          label={t('newGroup.submit')}
          isLoading={creation.isPending}
          onPress={handleSubmit(({ name }) => creation.mutate({ name, memberIds }))}
          className="mr-2"
        />
      }
    >
      <View className="gap-2 px-5 pb-5">
        <FormTextField
          control={control}
          name="name"
          label={t('newGroup.name')}
          placeholder={t('newGroup.namePlaceholder')}
          autoCapitalize="words"
          returnKeyType="done"
        />
        {creation.error && <ErrorText message={getErrorText(creation.error)} />}
      </View>
      <QueryContent queries={[usersQuery]}>
        <PeoplePicker
          title={t('newGroup.people', { count: memberIds.length })}
          users={candidates}
          selectedIds={memberIds}
          onChange={setMemberIds}
        />
      </QueryContent>
      <DiscardChangesGuard
        hasChanges={(formState.isDirty || memberIds.length > 0) && !creation.isSuccess}
      />
    </AdminPage>
  );
}
