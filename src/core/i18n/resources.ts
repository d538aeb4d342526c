import common from '@shared/locales/en.json';

/** One namespace per feature, beside the default `common`. */
export const englishResources = {
  common,
};
