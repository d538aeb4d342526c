import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { getErrorText } from '@shared/api';
import {
  Avatar,
  Button,
  DiscardChangesGuard,
  ErrorText,
  FormContent,
  FormTextField,
  Screen,
  ScreenHeader,
  showSuccessToast,
} from '@shared/components';
import { createNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@shared/forms';
import type { ScreenProps } from '@shared/navigation';
import { useCurrentUser } from '@shared/session';

import { useProfileUpdate } from '../hooks/useProfileUpdate';

export function DisplayNameScreen({ navigation }: ScreenProps<'DisplayName'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const user = useCurrentUser();
  const update = useProfileUpdate();
  const form = useForm({
    defaultValues: { displayName: user.displayName },
    resolver: zodResolver(z.object({ displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH) })),
  });
  const submitForm = form.handleSubmit(values => update.mutate(values));

  // Leaves after the render that turns the guard off.
  useEffect(() => {
    if (!update.isSuccess) return;
    showSuccessToast(t('profile.saved'));
    navigation.goBack();
  }, [navigation, t, update.isSuccess]);

  return (
    <Screen>
      <ScreenHeader title={t('profile.title')} />
      <FormContent>
        <View className="items-center">
          <Avatar id={user.id} name={form.watch('displayName')} size={88} />
        </View>
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('profile.label')}
          hint={t('profile.hint')}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
        {update.error && <ErrorText message={getErrorText(update.error)} />}
        <Button
          label={t('common:actions.save')}
          isLoading={update.isPending}
          onPress={() => void submitForm()}
        />
      </FormContent>
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !update.isSuccess} />
    </Screen>
  );
}
