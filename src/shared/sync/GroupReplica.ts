import type { EncryptedCache } from '@platform';
import { type ApiClient, ApiError, type Group, type Message, type MessagePage } from '@shared/api';
import { RetryingTask, SerialQueue } from '@shared/async';

import { type CachedRange, MessageCache } from './MessageCache';
import type { MessageWindow } from './messageWindow';

export const PAGE_SIZE = 50;

interface ReplicaDependencies {
  api: ApiClient;
  cache: EncryptedCache;
  /** Receives messages from every source, including duplicates and those outside the range. */
  onMessages: (messages: Message[]) => void;
  /** Receives the error of a catch-up, or null after a success. */
  onCatchUpResult: (error: unknown) => void;
}

/** Called inside the replica's queue, so that no change falls between a read and its use. */
type PageHandler = (page: MessageWindow) => void;

/** Keeps one group's cached range equal to the server's state. */
export class GroupReplica {
  /** The highest revision that the server is known to have reached. */
  latestRevision: number;

  private readonly groupId: string;
  private readonly userId: string;
  private readonly messageCache: MessageCache;
  private readonly queue = new SerialQueue();
  private readonly catchUpTask: RetryingTask;
  private readonly initialRange: CachedRange;
  private range: CachedRange | null = null;
  /** Listeners have every change up to this revision, even if the cache could not be written. */
  private deliveredRevision = 0;
  private isDisposed = false;

  constructor(
    { id, revision, membership }: Group,
    private readonly dependencies: ReplicaDependencies,
  ) {
    this.groupId = id;
    this.userId = membership.userId;
    this.latestRevision = revision;
    this.messageCache = new MessageCache(dependencies.cache, id);
    this.catchUpTask = new RetryingTask(() => this.readMissingData(), dependencies.onCatchUpResult);
    // An empty range that starts just after `revision`; history pages extend it downwards.
    this.initialRange = {
      oldestSequence: revision === 0 ? 0 : revision + 1,
      newestSequence: 0,
      syncedRevision: revision,
      hasLoadedHistory: revision === 0,
    };
  }

  dispose(): void {
    this.isDisposed = true;
    this.catchUpTask.stop();
  }

  /** Reads changes until the cache has reached `revision`. */
  catchUp(revision: number): Promise<void> {
    this.latestRevision = Math.max(this.latestRevision, revision);
    return this.catchUpTask.requestRun();
  }

  /** Applies a message from a frame or an HTTP result. A revision gap starts a catch-up. */
  async applyMessage(message: Message): Promise<void> {
    await this.withRange(async range => {
      const nextRevision = Math.max(this.deliveredRevision, range.syncedRevision) + 1;
      // Shown ahead of the messages in the gap, it would move the read marker past them. The
      // user's own message is already on screen, and the outbox is waiting for it.
      if (message.sequence > nextRevision && message.senderId !== this.userId) return;
      if (message.revision === nextRevision) this.deliveredRevision = nextRevision;
      const isNext = message.revision === range.syncedRevision + 1;
      await this.commit([message], range, isNext ? { syncedRevision: message.revision } : {});
    }).finally(() => this.catchUpIfBehind(message.revision));
  }

  /** Reads the page below `beforeSequence`: from the cache inside the range, else the server. */
  async readOlder(beforeSequence: number, onPage: PageHandler): Promise<void> {
    const isCached = await this.withRange(async ({ oldestSequence }) => {
      if (beforeSequence <= oldestSequence) return false;
      const messages = await this.messageCache.readMessages(beforeSequence, PAGE_SIZE);
      const lowerBound = messages.length === PAGE_SIZE ? messages[0]!.sequence : oldestSequence;
      onPage({ messages, lowerBound, upperBound: beforeSequence - 1 });
      return true;
    });
    if (isCached) return;

    const page = await this.fetchPage('messages', { beforeSequence, limit: PAGE_SIZE });
    const lowerBound = page.hasMore ? page.messages[0]!.sequence : 0;
    await this.commitHistory(page, { lowerBound, upperBound: beforeSequence - 1 }, onPage);
  }

  /** Reads the page above `afterSequence`. A cached page may be empty, since sequences skip. */
  async readNewer(afterSequence: number, onPage: PageHandler): Promise<void> {
    const lowerBound = afterSequence + 1;
    const isCached = await this.withRange(async ({ oldestSequence, newestSequence }) => {
      if (lowerBound < oldestSequence) return false;
      const lastSequence = afterSequence + PAGE_SIZE;
      const messages = await this.messageCache.readMessages(lastSequence + 1, PAGE_SIZE);
      onPage({
        messages: messages.filter(({ sequence }) => sequence >= lowerBound),
        lowerBound,
        upperBound: lastSequence < newestSequence ? lastSequence : Infinity,
      });
      return true;
    });
    if (isCached) return;

    const page = await this.fetchPage('messages', { afterSequence, limit: PAGE_SIZE });
    const upperBound = page.hasMore ? page.messages.at(-1)!.sequence : Infinity;
    await this.commitHistory(page, { lowerBound, upperBound }, onPage);
  }

  private async commitHistory(
    page: MessagePage,
    bounds: Omit<MessageWindow, 'messages'>,
    onPage: PageHandler,
  ): Promise<void> {
    await this.withRange(range => {
      onPage({ messages: page.messages, ...bounds });
      const isAdjacent = bounds.upperBound + 1 >= range.oldestSequence;
      const extension = {
        oldestSequence: Math.min(range.oldestSequence, bounds.lowerBound),
        hasLoadedHistory: true,
      };
      // A late page lacks the changes after its revision, so they are read again.
      const syncedRevision = Math.min(range.syncedRevision, page.revision);
      return this.commit(page.messages, range, { ...(isAdjacent && extension), syncedRevision });
    });
    this.catchUpIfBehind(page.revision);
  }

  private catchUpIfBehind(revision: number): void {
    const syncedRevision = this.range?.syncedRevision ?? 0;
    if (syncedRevision < Math.max(revision, this.latestRevision)) void this.catchUp(revision);
  }

  private async readMissingData(): Promise<void> {
    for (;;) {
      const range = await this.withRange(current => Promise.resolve(current));
      if (range.syncedRevision < this.latestRevision) await this.readChanges(range.syncedRevision);
      // The newest page is stored ahead of use, so that the group opens offline.
      else if (!range.hasLoadedHistory) await this.readOlder(range.oldestSequence, () => undefined);
      else return;
    }
  }

  private async readChanges(afterRevision: number): Promise<void> {
    const page = await this.fetchPage('changes', { afterRevision });
    if (page.revision <= afterRevision) {
      throw new Error(`Group ${this.groupId} has no change after revision ${afterRevision}`);
    }
    await this.withRange(range => {
      // A late history page may have moved syncedRevision below afterRevision during the request.
      const isContiguous = afterRevision <= range.syncedRevision;
      const syncedRevision = Math.max(range.syncedRevision, isContiguous ? page.revision : 0);
      return this.commit(page.messages, range, { syncedRevision });
    });
  }

  private async fetchPage(route: string, params: Record<string, number>): Promise<MessagePage> {
    this.assertActive();
    const { api } = this.dependencies;
    return (await api.get<MessagePage>(`/groups/${this.groupId}/${route}`, { params })).data;
  }

  private async commit(
    messages: Message[],
    range: CachedRange,
    changes: Partial<CachedRange>,
  ): Promise<void> {
    const sequences = messages.map(({ sequence }) => sequence);
    const newestSequence = Math.max(range.newestSequence, ...sequences);
    const nextRange = { ...range, ...changes, newestSequence };
    this.latestRevision = Math.max(this.latestRevision, nextRange.syncedRevision);
    this.deliveredRevision = Math.max(this.deliveredRevision, nextRange.syncedRevision);
    // Listeners write first. If the app is killed in between, these changes are read again.
    this.dependencies.onMessages(messages);
    const operations = await this.messageCache.prepareBatch(messages, range, nextRange);
    this.assertActive();
    await this.dependencies.cache.writeBatch(operations);
    this.range = nextRange;
  }

  private withRange<Result>(task: (range: CachedRange) => Promise<Result>): Promise<Result> {
    return this.queue.enqueueTask(async () => {
      this.range ??= (await this.messageCache.readCachedRange()) ?? this.initialRange;
      this.assertActive();
      return task(this.range);
    });
  }

  private assertActive(): void {
    if (this.isDisposed) throw new ApiError('cancelled');
  }
}
