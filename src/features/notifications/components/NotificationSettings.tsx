import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@shared/async';
import { IconTile, ListRow } from '@shared/components';
import { usePlatform } from '@shared/hooks';

import { useNotificationStatus } from '../hooks/useNotificationStatus';

/** Rows for a Settings `Card` that say whether notifications work, and lead to the remedy. */
export function NotificationSettings(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const { backgroundDelivery, links } = usePlatform();
  const { permission, isBatteryRestricted, promptForPermission } = useNotificationStatus();
  const openSystemSettings = (): void => void links.openSystemSettings().catch(logError);

  if (permission === null) return null;
  return (
    <>
      <ListRow
        title={t(`settings.${permission}.title`)}
        subtitle={t(`settings.${permission}.message`)}
        leading={
          permission === 'denied' ? (
            <IconTile icon="notifications-off-outline" tone="warning" />
          ) : (
            <IconTile icon="notifications-outline" />
          )
        }
        onPress={permission === 'undetermined' ? promptForPermission : openSystemSettings}
      />
      {permission === 'granted' && isBatteryRestricted && (
        <ListRow
          title={t('settings.batteryRestricted.title')}
          subtitle={t('settings.batteryRestricted.message')}
          leading={<IconTile icon="battery-half-outline" tone="warning" />}
          onPress={() => void backgroundDelivery?.openBatterySettings().catch(logError)}
        />
      )}
      {!backgroundDelivery && (
        <ListRow
          title={t('settings.suspended.title')}
          subtitle={t('settings.suspended.message')}
          leading={<IconTile icon="information-circle-outline" tone="neutral" />}
        />
      )}
    </>
  );
}
