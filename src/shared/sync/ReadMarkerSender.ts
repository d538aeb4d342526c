import { type ApiClient, isRetryable, toApiError } from '@shared/api';
import { RetryingTask, Timer } from '@shared/async';

const SEND_DELAY_MS = 500;

/** Sends each group's latest read marker, at most once per `SEND_DELAY_MS`. */
export class ReadMarkerSender {
  private readonly messageIdsByGroup = new Map<string, string>();
  private readonly delayTimer = new Timer();
  private readonly task = new RetryingTask(() => this.sendAll());

  constructor(
    private readonly api: ApiClient,
    private readonly onSent: (groupId: string) => void,
  ) {}

  scheduleSend(groupId: string, messageId: string): void {
    this.messageIdsByGroup.set(groupId, messageId);
    if (!this.delayTimer.isRunning) this.delayTimer.start(SEND_DELAY_MS, () => this.flush());
  }

  flush(): void {
    this.delayTimer.cancel();
    void this.task.requestRun();
  }

  stop(): void {
    this.messageIdsByGroup.clear();
    this.delayTimer.cancel();
    this.task.stop();
  }

  private async sendAll(): Promise<void> {
    for (const [groupId, lastReadMessageId] of this.messageIdsByGroup) {
      try {
        await this.api.patch(`/groups/${groupId}/membership`, { lastReadMessageId });
        this.onSent(groupId);
      } catch (error) {
        if (isRetryable(toApiError(error))) throw error;
      }
      const isSuperseded = this.messageIdsByGroup.get(groupId) !== lastReadMessageId;
      if (!isSuperseded) this.messageIdsByGroup.delete(groupId);
    }
  }
}
