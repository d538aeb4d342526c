import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@shared/navigation';

import { ConfirmSheet } from './ConfirmSheet';

/** While `hasChanges`, asks before the user leaves the screen that renders it. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
