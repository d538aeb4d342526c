import { createStore } from 'zustand/vanilla';

/** Holds a tapped notification's group until a navigator is mounted to open it. */
export const tapStore = createStore<{ groupId: string | null }>(() => ({ groupId: null }));
