import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Typist } from '@shared/api';
import { useServices } from '@shared/services';

import type { ConnectionProblem } from './ConnectionStatus';

export function useConnectionProblem(): ConnectionProblem | null {
  return useStore(useServices().connection.store, state => state.problem);
}

export function useTypists(groupId: string): Typist[] {
  return useStore(
    useServices().typing.store,
    useShallow(state => state.typists.filter(typist => typist.groupId === groupId)),
  );
}
