import { set, subDays, subMinutes } from 'date-fns';

import type { DevServer } from '../runner/DevServer';
import type { PastTime } from './script';

type Action = () => Promise<unknown>;

/** Runs actions in chronological order while the server's clock advances through the past. */
export class Timeline {
  private readonly now = new Date();
  private readonly events: { timeMs: number; runAction: Action }[] = [];

  private resolveTime(pastTime: PastTime): Date {
    if ('minutesAgo' in pastTime) return subMinutes(this.now, pastTime.minutesAgo);
    const [hours, minutes] = pastTime.time.split(':').map(Number);
    return set(subDays(this.now, pastTime.daysAgo), { hours, minutes, seconds: 0 });
  }

  addEvent(pastTime: PastTime, runAction: Action, delaySeconds = 0): void {
    const timeMs = this.resolveTime(pastTime).getTime() + delaySeconds * 1000;
    this.events.push({ timeMs, runAction });
  }

  /** `clockLagMs` is how far the running clock of `server` is behind real time. */
  async runEvents(server: DevServer, clockLagMs: number): Promise<void> {
    for (const { timeMs, runAction } of this.events.sort((a, b) => a.timeMs - b.timeMs)) {
      const advanceSeconds = Math.floor((timeMs - (Date.now() - clockLagMs)) / 1000);
      if (advanceSeconds > 0) {
        await server.advanceClock(advanceSeconds);
        clockLagMs -= advanceSeconds * 1000;
      }
      await runAction();
    }
  }
}
