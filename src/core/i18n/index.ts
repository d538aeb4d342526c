// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './resources';

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders text, never markup. Users' text must not be read as a nested key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
