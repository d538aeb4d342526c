import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type AdminGroup, getErrorText, type GroupUpdate } from '@shared/api';
import {
  Button,
  DiscardChangesGuard,
  ErrorText,
  FormContent,
  FormTextField,
} from '@shared/components';
import { type ScreenProps, useCloseScreen } from '@shared/navigation';

import { GroupPage } from '../components/GroupPage';
import { useAdminMutation } from '../hooks/useAdminMutation';
import { updateGroup } from '../services/adminService';
import { createGroupNameSchema } from '../services/formSchemas';

function RenameForm({ group }: { group: AdminGroup }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createGroupNameSchema()),
    defaultValues: { name: group.name },
  });
  const renaming = useAdminMutation((api, update: GroupUpdate) =>
    updateGroup(api, group.id, update),
  );
  const submitForm = handleSubmit(values => renaming.mutate(values));
  useCloseScreen(renaming.isSuccess);
  return (
    <FormContent>
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('newGroup.name')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {renaming.error && <ErrorText message={getErrorText(renaming.error)} />}
      <Button
        label={t('common:actions.save')}
        isLoading={renaming.isPending}
        onPress={submitForm}
      />
      <DiscardChangesGuard hasChanges={formState.isDirty && !renaming.isSuccess} />
    </FormContent>
  );
}

export function RenameGroupScreen({ route }: ScreenProps<'RenameGroup'>): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <GroupPage title={t('group.rename')} groupId={route.params.groupId}>
      {group => <RenameForm group={group} />}
    </GroupPage>
  );
}
