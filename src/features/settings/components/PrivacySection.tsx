import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationSettingRow } from '@features/location';
import { Card, IconTile, ListRow, Section } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';

import { useMyDevices } from '../hooks/useMyDevices';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const devices = useMyDevices().data;
  return (
    <Section title={t('privacy')}>
      <Card>
        <ListRow
          title={t('devices.title')}
          subtitle={devices ? t('devices.count', { count: devices.length }) : t('devices.summary')}
          leading={<IconTile icon="phone-portrait-outline" />}
          onPress={() => navigation.navigate('MyDevices')}
        />
        <LocationSettingRow />
      </Card>
    </Section>
  );
}
