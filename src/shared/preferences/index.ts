export * from './PreferencesProvider';
export type { Preferences, ThemePreference } from './preferencesStore';
