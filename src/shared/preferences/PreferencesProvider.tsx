import { createContext, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { usePlatform, useRequiredContext } from '@shared/hooks';

import {
  createPreferencesStore,
  type Preferences,
  type PreferencesStore,
} from './preferencesStore';

const PreferencesContext = createContext<PreferencesStore | null>(null);

/** Renders `children` once the stored preferences are read, so the first frame has the theme. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferences } = usePlatform();
  const [store, setStore] = useState<PreferencesStore | null>(null);

  useEffect(() => {
    const createdStore = createPreferencesStore(preferences);
    void Promise.resolve(createdStore.persist.rehydrate()).then(() => setStore(createdStore));
  }, [preferences]);

  return store && <PreferencesContext value={store}>{children}</PreferencesContext>;
}

/** Returns the value of one preference and its setter. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const store = useRequiredContext(PreferencesContext, 'PreferencesContext');
  const value = useStore(store, preferences => preferences[key]);
  return [value, nextValue => void store.setState({ [key]: nextValue })];
}
