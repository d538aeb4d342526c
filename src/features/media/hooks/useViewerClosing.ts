import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@shared/components';
import { useCloseScreen } from '@shared/navigation';
import { useServices } from '@shared/services';

import type { MediaMessage } from '../services/mediaMessage';
import { useIsExpired } from './useIsExpired';

/**
 * Closes the viewer, and returns true, once `message` is deleted or expired or its group is lost.
 * View-once media also closes when the app leaves the foreground.
 */
export function useViewerClosing(message: MediaMessage, isMember: boolean): boolean {
  const { t } = useTranslation();
  const { events, platform } = useServices();
  const { id, viewOnce } = message;
  const hasExpired = useIsExpired(message.media);
  const [erasure, setErasure] = useState<'deleted' | 'expired'>();
  const [wasBackgrounded, setWasBackgrounded] = useState(false);

  useEffect(
    () =>
      events.messageErased.subscribe(erased => {
        if (erased.id === id) setErasure(erased.deletedAt ? 'deleted' : 'expired');
      }),
    [events, id],
  );
  useEffect(
    () =>
      platform.lifecycle.subscribe(isForeground => {
        if (viewOnce && !isForeground) setWasBackgrounded(true);
      }),
    [platform, viewOnce],
  );

  const cause = hasExpired ? 'expired' : erasure;
  useEffect(() => {
    if (cause) showErrorToast(t(cause === 'deleted' ? 'preview.deleted' : 'errors.media_expired'));
  }, [cause, t]);

  const isClosing = cause !== undefined || wasBackgrounded || !isMember;
  useCloseScreen(isClosing);
  return isClosing;
}
