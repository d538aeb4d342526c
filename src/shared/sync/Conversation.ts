import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@platform';
import type { GroupMember, Message } from '@shared/api';

import { type GroupReplica, PAGE_SIZE } from './GroupReplica';
import {
  applySenderNames,
  containsSequence,
  type Direction,
  extendWindow,
  isAdjacentPage,
  keepNewest,
  mergeIntoWindow,
  mergeUntilFull,
  type MessageWindow,
  trimWindow,
} from './messageWindow';

/** A target at most this many sequences below the window extends it instead of replacing it. */
const MAX_EXTENSION_DISTANCE = 4 * PAGE_SIZE;

export interface ConversationState {
  /** Oldest first. */
  messages: Message[];
  status: 'loading' | 'ready' | 'error';
  hasOlder: boolean;
  /** True while the window is detached from the newest message. */
  hasNewer: boolean;
  isLoadingOlder: boolean;
  isLoadingNewer: boolean;
  /** True after a page failed to load, until the next attempt. */
  hasPageError: boolean;
}

const INITIAL_STATE: ConversationState = {
  messages: [],
  status: 'loading',
  hasOlder: false,
  hasNewer: false,
  isLoadingOlder: false,
  isLoadingNewer: false,
  hasPageError: false,
};

interface ConversationSource {
  getReplica: () => GroupReplica | undefined;
  getMembers: () => GroupMember[] | undefined;
}

/** One group's messages in memory. While no screen shows them, that is at most the newest page. */
export class Conversation {
  readonly store = createStore<ConversationState>(() => INITIAL_STATE);

  private window: MessageWindow | null = null;
  private openCount = 0;
  /** Incremented when the window is to be replaced, which voids the pages in flight. */
  private generation = 0;
  private activeLoads: Partial<Record<Direction, Promise<void>>> = {};

  constructor(private readonly source: ConversationSource) {}

  /** Reads the newest cached page, so that the first frame after `open` shows it. */
  preload(): void {
    if (!this.window && this.openCount === 0) void this.replaceWindow(Infinity);
  }

  open(): Unsubscribe {
    this.openCount += 1;
    if (this.openCount === 1) void this.loadLatest();
    return () => {
      this.openCount -= 1;
      if (this.openCount === 0) this.keepNewestPage();
    };
  }

  reset(): void {
    this.startGeneration();
    this.window = null;
    this.store.setState(INITIAL_STATE);
  }

  /** Repeats a first load that failed or was reset. */
  reloadIfNeeded(): void {
    const { status } = this.store.getState();
    if (this.openCount > 0 && (status === 'error' || !this.window)) void this.loadLatest();
  }

  applyMessages(messages: Message[]): void {
    // A catch-up can be of any length. Live messages always append, so that the list follows them.
    const isLimited = this.openCount > 0 && messages.length > PAGE_SIZE;
    const merge = isLimited ? mergeUntilFull : mergeIntoWindow;
    if (!this.window) return;
    this.setWindow(merge(this.window, messages));
    // A preload can precede the group's first history page. Prepending that page while the list
    // opens would shift the row at its initial index.
    const { lowerBound, messages: keptMessages } = this.window;
    const isPartialPreload = this.openCount === 0 && keptMessages.length < PAGE_SIZE;
    if (isPartialPreload && messages.some(({ sequence }) => sequence < lowerBound)) {
      void this.loadOlder();
    }
  }

  refreshSenderNames(): void {
    if (this.window) this.setWindow(this.window);
  }

  readonly loadOlder = (): Promise<void> => this.loadPage('older');

  readonly loadNewer = (): Promise<void> => this.loadPage('newer');

  readonly loadLatest = async (): Promise<void> => {
    if (this.window?.upperBound !== Infinity && !(await this.replaceWindow(Infinity))) return;
    if (this.store.getState().messages.length < PAGE_SIZE) await this.loadOlder();
  };

  /** Resolves to whether the window contains `sequence` afterwards. */
  readonly loadAround = async (sequence: number): Promise<boolean> => {
    // The cached newest page remains on screen if the target cannot be loaded.
    if (!this.window) await this.replaceWindow(Infinity);
    const { window } = this;
    const isNearby =
      window &&
      sequence <= window.upperBound &&
      sequence >= window.lowerBound - MAX_EXTENSION_DISTANCE;
    if (!isNearby) {
      // Sequences are unique integers, so the page below `beforeSequence` reaches the target.
      const beforeSequence = sequence + PAGE_SIZE / 2;
      const isNearEnd = beforeSequence > (this.source.getReplica()?.latestRevision ?? 0);
      if (!(await this.replaceWindow(isNearEnd ? Infinity : beforeSequence))) return false;
    }
    const { generation } = this;
    while (generation === this.generation && this.window) {
      if (containsSequence(this.window, sequence)) return true;
      const { lowerBound } = this.window;
      await this.loadOlder();
      if (this.window?.lowerBound === lowerBound) break;
    }
    return false;
  };

  private keepNewestPage(): void {
    const { window } = this;
    this.reset();
    if (window?.upperBound === Infinity) this.setWindow(window);
    else if (window) this.preload();
  }

  private startGeneration(): number {
    this.activeLoads = {};
    this.store.setState({ isLoadingOlder: false, isLoadingNewer: false, hasPageError: false });
    return ++this.generation;
  }

  private getReplica(): GroupReplica {
    const replica = this.source.getReplica();
    if (!replica) throw new Error('The group of this conversation is not in the group list');
    return replica;
  }

  private async replaceWindow(beforeSequence: number): Promise<boolean> {
    let generation = this.startGeneration();
    try {
      await this.getReplica().readOlder(beforeSequence, page => {
        if (generation !== this.generation) return;
        // Pages of the previous window that were requested during this read are voided too.
        generation = this.startGeneration();
        this.setWindow(page);
      });
      return generation === this.generation;
    } catch {
      if (generation === this.generation) this.setPageError();
      return false;
    }
  }

  private loadPage(direction: Direction): Promise<void> {
    const { hasOlder, hasNewer } = this.store.getState();
    if (!(direction === 'older' ? hasOlder : hasNewer)) return Promise.resolve();
    return (this.activeLoads[direction] ??= this.readUntilGrown(direction));
  }

  /** Reads pages until one adds a message or the window reaches the end. */
  private async readUntilGrown(direction: Direction): Promise<void> {
    const { generation } = this;
    const loadingFlag = direction === 'older' ? 'isLoadingOlder' : 'isLoadingNewer';
    let isComplete = false;
    const onPage = (page: MessageWindow): void => {
      if (generation !== this.generation || !this.window) return;
      // The window may have been trimmed during the read. The loop then reads from its new bound.
      if (!isAdjacentPage(this.window, page)) return;
      const isAtEnd = direction === 'older' ? page.lowerBound === 0 : page.upperBound === Infinity;
      isComplete = isAtEnd || page.messages.length > 0;
      this.setWindow(trimWindow(extendWindow(this.window, page), direction));
    };

    this.store.setState({ [loadingFlag]: true, hasPageError: false });
    if (this.store.getState().status === 'error') this.store.setState({ status: 'loading' });
    try {
      while (!isComplete && generation === this.generation && this.window) {
        await this.readAdjacentPage(direction, this.window, onPage);
      }
    } catch {
      if (generation === this.generation) this.setPageError();
    }
    if (generation !== this.generation) return;
    delete this.activeLoads[direction];
    this.store.setState({ [loadingFlag]: false });
  }

  private async readAdjacentPage(
    direction: Direction,
    { lowerBound, upperBound }: MessageWindow,
    onPage: (page: MessageWindow) => void,
  ): Promise<void> {
    if (direction === 'older') await this.getReplica().readOlder(lowerBound, onPage);
    else await this.getReplica().readNewer(upperBound, onPage);
  }

  private setPageError(): void {
    const { status } = this.store.getState();
    this.store.setState({ hasPageError: true, status: status === 'ready' ? 'ready' : 'error' });
  }

  private setWindow(nextWindow: MessageWindow): void {
    const window = this.openCount > 0 ? nextWindow : keepNewest(nextWindow, PAGE_SIZE);
    const messages = applySenderNames(window.messages, this.source.getMembers() ?? []);
    const hasOlder = window.lowerBound > 0;
    const hasNewer = window.upperBound !== Infinity;
    this.window = { ...window, messages };
    this.store.setState(({ status }) => ({
      messages,
      hasOlder,
      hasNewer,
      status: messages.length > 0 || !hasOlder ? 'ready' : status,
    }));
  }
}
