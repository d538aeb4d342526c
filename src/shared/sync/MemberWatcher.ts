import type { Unsubscribe } from '@platform';
import { type ApiClient, type Group, type GroupMember, isRetryable, toApiError } from '@shared/api';
import { RetryingTask } from '@shared/async';

/** Keeps the member lists of the groups on screen current. */
export class MemberWatcher {
  private readonly watches = new Map<string, { watcherCount: number; task: RetryingTask }>();

  constructor(
    private readonly api: ApiClient,
    private readonly onMembers: (groupId: string, members: GroupMember[]) => void,
  ) {}

  watchGroup(groupId: string): Unsubscribe {
    const watch = this.watches.get(groupId) ?? {
      watcherCount: 0,
      task: new RetryingTask(() => this.fetchMembers(groupId)),
    };
    this.watches.set(groupId, watch);
    watch.watcherCount += 1;
    if (watch.watcherCount === 1) void watch.task.requestRun();
    return () => {
      watch.watcherCount -= 1;
      if (watch.watcherCount > 0) return;
      watch.task.stop();
      if (this.watches.get(groupId) === watch) this.watches.delete(groupId);
    };
  }

  refreshGroup(groupId: string): void {
    void this.watches.get(groupId)?.task.requestRun();
  }

  refreshAll(): void {
    this.watches.forEach(({ task }) => void task.requestRun());
  }

  stopAll(): void {
    this.watches.forEach(({ task }) => task.stop());
    this.watches.clear();
  }

  private async fetchMembers(groupId: string): Promise<void> {
    try {
      const { members } = (await this.api.get<Group>(`/groups/${groupId}`)).data;
      if (members) this.onMembers(groupId, members);
    } catch (error) {
      if (isRetryable(toApiError(error))) throw error;
    }
  }
}
