import { t } from 'i18next';

import type { Media, Message } from '@shared/api';

/** The fields that a `Message`, a `Quote` and an outbox entry have in common. */
export interface PreviewSource {
  kind: Message['kind'];
  text: string | null;
  viewOnce: boolean;
  deletedAt?: string | null;
  removedByAdmin?: boolean;
  media?: (Pick<Media, 'fileName'> & Partial<Pick<Media, 'purged'>>) | null;
}

const mediaIcons = { photo: 'image', video: 'videocam', pdf: 'document-text' } as const;

export interface MessagePreviewContent {
  text: string;
  icon?: (typeof mediaIcons)[keyof typeof mediaIcons] | 'eye' | 'hourglass';
  /** True when `text` is a placeholder for content that no longer exists. */
  isPlaceholder?: boolean;
}

/** Describes a message in one line. */
export function getMessagePreview(source: PreviewSource): MessagePreviewContent {
  const { kind, media } = source;
  if (source.deletedAt) {
    const text = t(source.removedByAdmin ? 'preview.removedByAdmin' : 'preview.deleted');
    return { text, isPlaceholder: true };
  }
  const text = (source.text ?? '').replace(/\s+/g, ' ').trim();
  if (kind === 'text') return { text };
  if (source.viewOnce) return { text: t(`preview.viewOnce.${kind}`), icon: 'eye' };
  if (media?.purged) {
    return { text: text || t('errors.media_expired'), icon: 'hourglass', isPlaceholder: !text };
  }
  const fileName = kind === 'pdf' ? media?.fileName : undefined;
  return { text: text || fileName || t(`preview.${kind}`), icon: mediaIcons[kind] };
}
