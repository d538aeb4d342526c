import { t } from 'i18next';

import type { MediaKind } from '@shared/api';

export const MEDIA_KINDS: readonly MediaKind[] = ['photo', 'video', 'pdf'];

/** Returns "photos, videos and PDFs" in that order, or null when `kinds` names none. */
export function formatMediaKinds(kinds: readonly string[]): string | null {
  const names = MEDIA_KINDS.filter(kind => kinds.includes(kind)).map(kind =>
    t(`mediaKindPlurals.${kind}`),
  );
  const last = names.pop();
  if (last === undefined) return null;
  return names.length === 0 ? last : t('listWithLast', { others: names.join(', '), last });
}
