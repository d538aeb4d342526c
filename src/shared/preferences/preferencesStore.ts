import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PreferenceStore } from '@platform';
import type { ColorScheme, WallpaperPreset } from '@shared/theme';

export type ThemePreference = 'system' | ColorScheme;

export interface Preferences {
  theme: ThemePreference;
  defaultWallpaper: WallpaperPreset;
}

export type PreferencesStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

/** Returns a store that holds the defaults until `persist.rehydrate` completes. */
export function createPreferencesStore(storage: PreferenceStore): PreferencesStore {
  return createStore<Preferences>()(
    persist((): Preferences => ({ theme: 'system', defaultWallpaper: 'midnight' }), {
      name: 'preferences',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
