import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@shared/async';
import { Card, IconTile, ListRow, ListSkeleton, Section } from '@shared/components';
import { usePlatform } from '@shared/hooks';

import { useNotificationStatus } from '../hooks/useNotificationStatus';

/** A Settings section that says whether notifications work, and leads to the remedy. */
export function NotificationSettings(): ReactElement {
  const { t } = useTranslation('notifications');
  const { backgroundDelivery, links } = usePlatform();
  const { permission, isBatteryRestricted, promptForPermission } = useNotificationStatus();
  const openSystemSettings = (): void => void links.openSystemSettings().catch(logError);

  return (
    <Section
      title={t('settings.title')}
      footer={backgroundDelivery ? undefined : t('settings.suspendedInBackground')}
    >
      <Card>
        {permission === null ? (
          <ListSkeleton rowCount={1} />
        ) : (
          <ListRow
            title={t(`settings.${permission}.title`)}
            subtitle={t(`settings.${permission}.message`)}
            leading={
              permission === 'denied' ? (
                <IconTile icon="notifications-off" tone="warning" />
              ) : (
                <IconTile icon="notifications" />
              )
            }
            onPress={permission === 'undetermined' ? promptForPermission : openSystemSettings}
          />
        )}
        {permission === 'granted' && isBatteryRestricted && (
          <ListRow
            title={t('settings.batteryRestricted.title')}
            subtitle={t('settings.batteryRestricted.message')}
            leading={<IconTile icon="battery-half" tone="warning" />}
            onPress={() => void backgroundDelivery?.openBatterySettings().catch(logError)}
          />
        )}
      </Card>
    </Section>
  );
}
