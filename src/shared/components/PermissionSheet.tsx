import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@shared/async';
import { usePlatform } from '@shared/hooks';

import { ConfirmSheet } from './ConfirmSheet';

interface PermissionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
}

/** Explains a denied OS permission and links to the app's page in the system settings. */
export function PermissionSheet(props: PermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  return (
    <ConfirmSheet
      {...props}
      variant="primary"
      confirmLabel={t('actions.openSettings')}
      onConfirm={() => {
        props.onClose();
        links.openSystemSettings().catch(logError);
      }}
    />
  );
}
