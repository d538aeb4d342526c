import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  DiscardChangesGuard,
  ErrorText,
  FormContent,
  FormTextField,
  Section,
  SegmentedControl,
  useBottomPadding,
} from '@shared/components';
import type { ScreenProps } from '@shared/navigation';

import { AdminPage } from '../components/AdminPage';
import { GroupChips } from '../components/GroupChips';
import { ValidityPicker } from '../components/ValidityPicker';
import { useInvitationForm } from '../hooks/useInvitationForm';

const ROLES = ['member', 'admin'] as const;

export function NewInvitationScreen({ route }: ScreenProps<'NewInvitation'>): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { control, ...form } = useInvitationForm(route.params?.groupId);
  const paddingBottom = useBottomPadding();
  return (
    <AdminPage title={t('newInvitation.title')}>
      <FormContent>
        <FormTextField
          control={control}
          name="displayName"
          label={t('newInvitation.name')}
          hint={t('newInvitation.nameHint')}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={form.focusContact}
        />
        <FormTextField
          control={control}
          name="contact"
          label={t('newInvitation.contact')}
          hint={t('newInvitation.contactHint')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="groupIds"
          render={({ field }) => <GroupChips selectedIds={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="role"
          render={({ field }) => (
            <Section
              title={t('newInvitation.role')}
              footer={t(`newInvitation.roleHints.${field.value}`)}
            >
              <SegmentedControl
                label={t('newInvitation.role')}
                segments={ROLES.map(value => ({ value, label: t(`common:roles.${value}`) }))}
                value={field.value}
                onChange={field.onChange}
              />
            </Section>
          )}
        />
        <Controller
          control={control}
          name="expiresInDays"
          render={({ field }) => (
            <ValidityPicker dayCount={field.value} onChange={field.onChange} />
          )}
        />
      </FormContent>
      <View className="gap-2 rounded-t-sheet bg-card px-5 pt-4" style={{ paddingBottom }}>
        {form.errorMessage !== undefined && <ErrorText message={form.errorMessage} />}
        <Button
          label={t('newInvitation.submit')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
      <DiscardChangesGuard hasChanges={form.hasUnsavedChanges} />
    </AdminPage>
  );
}
