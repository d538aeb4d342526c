import { differenceInHours } from 'date-fns/differenceInHours';
import { format } from 'date-fns/format';
import { t } from 'i18next';

import type { Invitation, InvitationStatus } from '@shared/api';

export const DEFAULT_VALIDITY_DAYS = 7;

/** Also reports an invitation as expired when it expired after it was fetched. */
export function getInvitationStatus(invitation: Invitation, nowMs: number): InvitationStatus {
  const hasExpired = invitation.status === 'pending' && Date.parse(invitation.expiresAt) <= nowMs;
  return hasExpired ? 'expired' : invitation.status;
}

export function formatInvitationStatus(invitation: Invitation, nowMs: number): string {
  const status = getInvitationStatus(invitation, nowMs);
  if (status !== 'pending') return t(`admin:invitation.states.${status}`);
  const hourCount = differenceInHours(invitation.expiresAt, nowMs, { roundingMethod: 'ceil' });
  return hourCount < 24
    ? t('admin:invitation.expiresInHours', { count: hourCount })
    : t('admin:invitation.expiresInDays', { count: Math.round(hourCount / 24) });
}

export function formatInvitationMessage(invitation: Invitation, serverUrl: string): string {
  return t('admin:invitation.message', {
    name: invitation.displayName,
    url: invitation.invitationUrl,
    server: serverUrl,
    code: invitation.code,
    contact: invitation.contact,
    date: format(invitation.expiresAt, 'd MMMM'),
  });
}
