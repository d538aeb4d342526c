import { getFixedT } from 'i18next';

import type { Emoji } from '@shared/api';

import { REACTION_EMOJIS } from './reactions';

/** For components that every row mounts: `useTranslation` copies the i18next instance per mount. */
export const translateRowText = getFixedT(null, 'conversation');

interface RowLabels {
  you: string;
  reply: string;
  actions: string;
  reactions: { emoji: Emoji; label: string }[];
}

let rowLabels: RowLabels | undefined;

/** Returns the screen reader labels that all rows share, translated on the first call. */
export function getRowLabels(): RowLabels {
  const t = translateRowText;
  return (rowLabels ??= {
    you: t('you'),
    reply: t('actions.reply'),
    actions: t('actions.title'),
    reactions: REACTION_EMOJIS.map(emoji => ({ emoji, label: t('reactions.react', { emoji }) })),
  });
}
