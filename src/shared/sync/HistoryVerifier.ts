import {
  type ApiClient,
  isRetryable,
  type Message,
  type MessagePage,
  toApiError,
} from '@shared/api';
import { RetryingTask } from '@shared/async';

type MessageReference = Pick<Message, 'id' | 'sequence'>;

/**
 * Detects a database that was rolled back and has since reused the lost sequences, which a
 * revision comparison cannot. A deleted message keeps its row, so a known id never disappears.
 */
export class HistoryVerifier {
  private readonly referencesByGroup = new Map<string, MessageReference>();
  private readonly task = new RetryingTask(() => this.verifyAll());

  constructor(
    private readonly api: ApiClient,
    private readonly onMismatch: (groupId: string) => void,
  ) {}

  /** Checks that the server still has this message at its sequence. */
  verifyMessage({ groupId, id, sequence }: Message): void {
    if (!this.referencesByGroup.has(groupId)) this.referencesByGroup.set(groupId, { id, sequence });
    void this.task.requestRun();
  }

  stop(): void {
    this.referencesByGroup.clear();
    this.task.stop();
  }

  private async verifyAll(): Promise<void> {
    for (const [groupId, { id, sequence }] of this.referencesByGroup) {
      try {
        const params = { afterSequence: sequence - 1, limit: 1 };
        const page = await this.api.get<MessagePage>(`/groups/${groupId}/messages`, { params });
        if (page.data.messages[0]?.id !== id) this.onMismatch(groupId);
      } catch (error) {
        if (isRetryable(toApiError(error))) throw error;
      }
      this.referencesByGroup.delete(groupId);
    }
  }
}
