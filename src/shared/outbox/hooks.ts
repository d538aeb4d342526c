import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@shared/services';

import type { OutboxEntry } from './outboxEntry';

export function useOutboxEntries(groupId: string): OutboxEntry[] {
  return useStore(
    useServices().outbox.store,
    useShallow(({ entries }) => entries.filter(entry => entry.groupId === groupId)),
  );
}

/** Returns the groups that have an entry, the group of the newest entry first. */
export function useOutboxGroupIds(): string[] {
  return useStore(
    useServices().outbox.store,
    useShallow(({ entries }) => [...new Set(entries.map(entry => entry.groupId).reverse())]),
  );
}

/** Returns a fraction from 0 to 1, or null while the entry is not being uploaded. */
export function useUploadProgress(clientId: string): number | null {
  return useStore(useServices().outbox.progressStore, progress =>
    progress.clientId === clientId ? progress.fraction : null,
  );
}
