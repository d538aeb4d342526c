/** A one-shot timer. Starting it again replaces the scheduled callback. */
export class Timer {
  private handle: ReturnType<typeof setTimeout> | null = null;

  get isRunning(): boolean {
    return this.handle !== null;
  }

  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.handle = setTimeout(() => {
      this.handle = null;
      callback();
    }, delayMs);
  }

  cancel(): void {
    if (this.handle !== null) clearTimeout(this.handle);
    this.handle = null;
  }
}
