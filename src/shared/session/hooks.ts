import { useState } from 'react';
import { useStore } from 'zustand';

import type { User } from '@shared/api';
import { useServices } from '@shared/services';

import type { SessionState } from './SessionManager';

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useServices().session.store, selector);
}

/** Keeps returning the last user while a signed-in screen unmounts after the session's end. */
export function useCurrentUser(): User {
  const user = useSession(state => state.user);
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) setLastUser(user);
  const currentUser = user ?? lastUser;
  if (!currentUser) throw new Error('useCurrentUser was called without a session');
  return currentUser;
}

export function useIsAdministrator(): boolean {
  return useSession(state => state.user?.role === 'admin');
}
