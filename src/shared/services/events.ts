import type { Message } from '@shared/api';
import { Emitter } from '@shared/async';

/** Events through which a feature maintains its own data. Listeners may return a promise. */
export class AppEvents {
  /** Awaited before the session's files and cache are erased. */
  readonly sessionEnded = new Emitter();
  /** Carries the group id. */
  readonly groupRemoved = new Emitter<string>();
  /** Carries a deleted message or one whose media is purged, possibly more than once. */
  readonly messageErased = new Emitter<Message>();
}
