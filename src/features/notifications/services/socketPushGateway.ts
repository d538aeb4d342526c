import type { ActivitySource, PushGateway, Unsubscribe } from '@platform';

/** Wakes the app from its own socket, so no push vendor learns of any activity. */
export function createSocketPushGateway(activity: ActivitySource): PushGateway {
  return {
    // The socket's session already identifies the device, so there is no handle to upload.
    register: (): Promise<void> => Promise.resolve(),
    onWake: (handler): Unsubscribe => activity.subscribe(handler),
  };
}
