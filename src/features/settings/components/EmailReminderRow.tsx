import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorText } from '@shared/api';
import { IconTile, ListRow, Notice, showErrorToast, Switch } from '@shared/components';
import { isEmailContact } from '@shared/forms';
import { usePlatform } from '@shared/hooks';
import { useCurrentUser } from '@shared/session';

import { useProfileUpdate } from '../hooks/useProfileUpdate';

export function EmailReminderRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { operatingSystem } = usePlatform().device;
  const user = useCurrentUser();
  const update = useProfileUpdate();
  const hasEmail = isEmailContact(user.contact);
  const isOn = update.isPending ? update.variables.emailReminders === true : user.emailReminders;

  return (
    <>
      <ListRow
        title={t('reminder.title')}
        subtitle={hasEmail ? t('reminder.detail') : t('common:errors.email_required')}
        leading={<IconTile icon="mail-outline" />}
        trailing={
          <Switch
            label={t('reminder.title')}
            isOn={isOn}
            isDisabled={!hasEmail}
            onChange={emailReminders =>
              update.mutate(
                { emailReminders },
                { onError: error => showErrorToast(getErrorText(error)) },
              )
            }
          />
        }
      />
      {operatingSystem === 'ios' && hasEmail && !isOn && (
        <View className="px-4 pb-4">
          <Notice icon="bulb-outline" message={t('reminder.suggested')} />
        </View>
      )}
    </>
  );
}
