import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormContent, FormTextField, Screen, ScreenHeader, Text } from '@shared/components';
import type { ScreenProps } from '@shared/navigation';

import { useServerAddressForm } from '../hooks/useServerAddressForm';

export function ServerAddressScreen({ route }: ScreenProps<'ServerAddress'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { form, submitForm } = useServerAddressForm(route.params.serverUrl);
  return (
    <Screen>
      <ScreenHeader title={t('server.title')} />
      <FormContent>
        <Text color="textSecondary" className="px-1">
          {t('server.message')}
        </Text>
        <FormTextField
          control={form.control}
          name="address"
          label={t('server.label')}
          placeholder={t('server.placeholder')}
          autoFocus
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
        <Button
          label={t('common:actions.save')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </FormContent>
    </Screen>
  );
}
