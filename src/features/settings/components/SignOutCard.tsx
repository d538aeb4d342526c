import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionRow, Card, ConfirmSheet, Notice } from '@shared/components';
import { useServices } from '@shared/services';

export function SignOutCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { outbox, session } = useServices();
  const unsentCount = useStore(outbox.store, ({ entries }) => entries.length);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <ActionRow
        tone="danger"
        icon="log-out-outline"
        title={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={() => void session.signOut()}
      >
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            icon="warning-outline"
            message={t('signOut.unsent', { count: unsentCount })}
          />
        )}
      </ConfirmSheet>
    </Card>
  );
}
