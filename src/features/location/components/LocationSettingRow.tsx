import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, PermissionSheet, Switch } from '@shared/components';

import { useLocationConsent } from '../hooks/useLocationConsent';

export function LocationSettingRow(): ReactElement {
  const { t } = useTranslation('location');
  const consent = useLocationConsent();
  return (
    <>
      <ListRow
        title={t('setting.title')}
        subtitle={t(consent.hasConsent ? 'setting.on' : 'setting.off')}
        leading={<IconTile icon="location-outline" />}
        trailing={
          <Switch
            label={t('setting.title')}
            isOn={consent.hasConsent}
            isDisabled={consent.isRequestingPermission}
            onChange={consent.setConsent}
          />
        }
      />
      <PermissionSheet
        isOpen={consent.isPermissionDenied}
        onClose={consent.dismissDenial}
        title={t('denied.title')}
        message={t('denied.message')}
      />
    </>
  );
}
