import type { Unsubscribe } from '@platform';

import { logError } from './logError';

type Listener<Event> = (event: Event) => unknown;

/** A failing listener is logged and does not affect the other listeners. */
export class Emitter<Event = void> {
  private readonly listeners = new Set<Listener<Event>>();

  subscribe(listener: Listener<Event>): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Calls every listener synchronously. Resolves when the promises that they return settle. */
  async emit(event: Event): Promise<void> {
    await Promise.all(
      [...this.listeners].map(async listener => {
        try {
          await listener(event);
        } catch (error) {
          logError(error);
        }
      }),
    );
  }
}
