import { t } from 'i18next';

import type { Message } from '@shared/api';

export type ViewOnceAppearance =
  /** Names the kind of media. Only a recipient can open it. */
  | { type: 'unopened'; subtitle: string; canOpen: boolean }
  | { type: 'placeholder'; text: string; icon: 'eye-outline' | 'eye-off-outline' }
  | { type: 'expired' };

/**
 * An opening outranks expiry, because the server purges the file after the last opening. With
 * `hasPendingLease` the media has not arrived, so a recorded opening does not count yet.
 */
export function describeViewOnce(
  { viewOnceState, openedCount }: Pick<Message, 'viewOnceState' | 'openedCount'>,
  hasExpired: boolean,
  hasPendingLease = false,
): ViewOnceAppearance {
  if (viewOnceState === 'opened' && !hasPendingLease) {
    return { type: 'placeholder', icon: 'eye-outline', text: t('media:bubble.opened') };
  }
  if (openedCount) {
    const text = t('media:bubble.openedBy', { count: openedCount });
    return { type: 'placeholder', icon: 'eye-outline', text };
  }
  if (viewOnceState === 'unavailable') {
    return { type: 'placeholder', icon: 'eye-off-outline', text: t('media:bubble.unavailable') };
  }
  if (hasExpired) return { type: 'expired' };
  const canOpen = viewOnceState === 'unopened' || hasPendingLease;
  const subtitle = t(canOpen ? 'media:bubble.tapToOpen' : 'media:bubble.notOpened');
  return { type: 'unopened', subtitle, canOpen };
}
