import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import { useCurrentUser } from '@shared/session';

export function NoGroups(): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  const { displayName, role } = useCurrentUser();
  return (
    <EmptyState
      icon="chatbubbles"
      title={t('empty.title', { name: displayName })}
      message={t('empty.message')}
      action={
        role === 'admin' && (
          <Button label={t('empty.manage')} onPress={() => navigation.navigate('NewGroup')} />
        )
      }
    />
  );
}
