import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader, showErrorToast } from '@shared/components';
import { useCloseScreen } from '@shared/navigation';
import { useSession } from '@shared/session';
import { useGroups } from '@shared/sync';

import { MessageListSkeleton } from './ListPlaceholders';

/** Waits for the list of groups, then returns to Chats with a line saying why. */
export function MissingGroup({ name }: { name: string | undefined }): ReactElement {
  const { t } = useTranslation('conversation');
  const isSignedIn = useSession(session => session.status === 'signedIn');
  const isRemoved = useGroups().status !== 'loading' && isSignedIn;

  useEffect(() => {
    if (!isRemoved) return;
    showErrorToast(name === undefined ? t('removed.unnamed') : t('removed.named', { name }));
  }, [isRemoved, name, t]);
  useCloseScreen(isRemoved);

  return (
    <>
      <ScreenHeader title={name} />
      <MessageListSkeleton />
    </>
  );
}
