import { QueryClient } from '@tanstack/react-query';

import { toApiError } from '@shared/api';
import type { RealtimeClient } from '@shared/realtime';

/** Creates a client whose queries are refetched when a frame or a reconnect outdates them. */
export function createQueryClient(realtime: RealtimeClient): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Offline requests fail at once instead of pausing, so that screens can say why.
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount < 1 && toApiError(error).kind === 'unreachable',
      },
      mutations: { networkMode: 'always' },
    },
  });

  function invalidateRoot(root: string): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: [root] });
  }

  realtime.subscribe('session.ready', () => queryClient.invalidateQueries());
  realtime.subscribe('admin.changed', () => invalidateRoot('admin'));
  realtime.subscribe('user.changed', () => invalidateRoot('admin'));
  realtime.subscribe('devices.changed', () => invalidateRoot('devices'));
  return queryClient;
}
