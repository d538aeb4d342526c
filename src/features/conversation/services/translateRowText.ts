import { getFixedT } from 'i18next';

/** For components that every row mounts: `useTranslation` copies the i18next instance per mount. */
export const translateRowText = getFixedT(null, 'conversation');
