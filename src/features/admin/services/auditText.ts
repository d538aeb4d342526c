import { t } from 'i18next';

import type { AuditEntry } from '@shared/api';
import { formatMediaKinds } from '@shared/utils/formatMediaKinds';

/** Actions whose `detail` is a code that selects the sentence, and never a user's text. */
const ACTIONS_WITH_VARIANTS: readonly AuditEntry['action'][] = [
  'invitation_created',
  'posting_policy_changed',
  'retention_changed',
  'member_posting_changed',
  'member_download_changed',
];

function formatDetail({ action, detail }: AuditEntry): string {
  if (action === 'allowed_media_changed') {
    return formatMediaKinds(detail?.split(',') ?? []) ?? t('admin:audit.textOnly');
  }
  if (action === 'retention_changed') return t('dayCount', { count: Number(detail) });
  return detail ?? '';
}

export function formatAuditEntry(entry: AuditEntry): string {
  const variant = ACTIONS_WITH_VARIANTS.includes(entry.action) ? entry.detail : null;
  return t(`admin:audit.actions.${entry.action}`, {
    context: variant ?? undefined,
    actor: entry.actorName ?? t('admin:audit.operator'),
    subject: entry.subjectName ?? t('admin:audit.someone'),
    group: entry.groupName ?? '',
    detail: formatDetail(entry),
  });
}
