import { createStore } from 'zustand/vanilla';

import { Timer } from '@shared/async';

export type ConnectionProblem = 'offline' | 'unreachable';

/** The delay for `unreachable` outlasts the first reconnect attempt, which starts after 2 s. */
const DISPLAY_DELAYS_MS: Record<ConnectionProblem, number> = { offline: 1_000, unreachable: 3_500 };

/** Decides which connection banner to show. A problem that ends within its delay shows none. */
export class ConnectionStatus {
  readonly store = createStore<{ problem: ConnectionProblem | null }>(() => ({ problem: null }));
  isOnline = true;

  private readonly failingSources = new Set<string>();
  private readonly displayTimer = new Timer();
  private isForeground = true;
  private currentProblem: ConnectionProblem | null = null;

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.updateProblem();
  }

  /** The delay restarts on a return to the app, which reconnects at once. */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.updateProblem();
  }

  /** The server counts as unreachable while any `source` is failing. */
  setFailing(source: string, isFailing: boolean): void {
    if (isFailing) this.failingSources.add(source);
    else this.failingSources.delete(source);
    this.updateProblem();
  }

  clearFailures(): void {
    this.failingSources.clear();
    this.updateProblem();
  }

  private updateProblem(): void {
    const serverProblem = this.isForeground && this.failingSources.size > 0 ? 'unreachable' : null;
    const problem = this.isOnline ? serverProblem : 'offline';
    if (problem === this.currentProblem) return;
    this.currentProblem = problem;
    if (problem) {
      this.displayTimer.start(DISPLAY_DELAYS_MS[problem], () => this.store.setState({ problem }));
    } else {
      this.displayTimer.cancel();
      this.store.setState({ problem });
    }
  }
}
