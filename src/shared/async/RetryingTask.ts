import { getBackoffMs } from './backoff';
import { Timer } from './Timer';

/**
 * An idempotent operation that runs one at a time and repeats with backoff until it succeeds.
 * Requests made during a run are merged into one further run.
 */
export class RetryingTask {
  private readonly retryTimer = new Timer();
  private activeRun: Promise<void> | null = null;
  private isRequested = false;
  private isStopped = false;
  private failureCount = 0;

  constructor(
    private readonly operation: () => Promise<void>,
    private readonly onResult: (error: unknown) => void = () => undefined,
  ) {}

  /** Resolves after a run that started after this call, whether it succeeded or failed. */
  requestRun(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isRequested = true;
    this.activeRun ??= Promise.resolve().then(() => this.runWhileRequested());
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.cancel();
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      this.retryTimer.cancel();
      const error = await this.operation().then(
        () => null,
        (reason: unknown) => reason,
      );
      if (this.isStopped) break;
      if (error === null) this.failureCount = 0;
      else this.retryTimer.start(getBackoffMs(this.failureCount++), () => void this.requestRun());
      this.onResult(error);
    }
    this.activeRun = null;
  }
}
