import { replaceEqualDeep } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { EncryptedCache } from '@platform';
import type { ApiClient, Group, GroupList, Membership, Message, ReadMarker } from '@shared/api';
import { logError, RetryingTask } from '@shared/async';
import { readRecord, writeRecord } from '@shared/cache';

import {
  applyMessageToSummary,
  applyQuotesToSummary,
  applyReadMarker,
  mergeSummary,
  sortByActivity,
} from './groupSummary';
import { HistoryVerifier } from './HistoryVerifier';
import { ReadMarkerSender } from './ReadMarkerSender';

const GROUPS_KEY = 'groups';

export interface GroupsState {
  /** Most recent activity first. */
  groups: Group[];
  /** `error` only while no list has ever been loaded. */
  status: 'loading' | 'ready' | 'error';
}

interface DirectoryDependencies {
  api: ApiClient;
  cache: EncryptedCache;
  store: StoreApi<GroupsState>;
  /** Called for each group of each list response, before `store` changes. */
  onListed: (group: Group) => void;
  onRemoved: (groupId: string) => void;
  /** The server has lost changes that the cache holds, as after restoring a disk snapshot. */
  onRolledBack: (groupId: string) => void;
  onRefreshResult: (error: unknown) => void;
}

/** One session's group list, with previews, unread counts and read markers. */
export class GroupDirectory {
  private readonly refreshTask: RetryingTask;
  private readonly readMarkers: ReadMarkerSender;
  private readonly historyVerifier: HistoryVerifier;
  private readonly rolledBackGroupIds = new Set<string>();
  private isStopped = false;

  constructor(private readonly dependencies: DirectoryDependencies) {
    const { api, store, onRefreshResult } = dependencies;
    this.refreshTask = new RetryingTask(
      () => this.fetchGroups(),
      error => {
        if (error && store.getState().status !== 'ready') store.setState({ status: 'error' });
        onRefreshResult(error);
      },
    );
    this.readMarkers = new ReadMarkerSender(api, groupId => this.recountIfUnread(groupId));
    this.historyVerifier = new HistoryVerifier(api, groupId => {
      this.rolledBackGroupIds.add(groupId);
      void this.refreshGroups();
    });
  }

  async loadCachedGroups(): Promise<void> {
    const groups = await readRecord<Group[]>(this.dependencies.cache, GROUPS_KEY);
    if (groups && !this.isStopped) this.dependencies.store.setState({ groups, status: 'ready' });
  }

  stop(): void {
    this.isStopped = true;
    this.refreshTask.stop();
    this.readMarkers.stop();
    this.historyVerifier.stop();
  }

  getGroup(groupId: string): Group | undefined {
    return this.dependencies.store.getState().groups.find(({ id }) => id === groupId);
  }

  refreshGroups(): Promise<void> {
    const { store } = this.dependencies;
    if (store.getState().status === 'error') store.setState({ status: 'loading' });
    return this.refreshTask.requestRun();
  }

  updateGroup(groupId: string, transform: (group: Group) => Group): void {
    const group = this.getGroup(groupId);
    const updated = group && replaceEqualDeep(group, transform(group));
    if (!updated || updated === group) return;
    const { groups } = this.dependencies.store.getState();
    this.setGroups(groups.map(other => (other === group ? updated : other)));
  }

  applyMessages(groupId: string, messages: Message[]): void {
    this.updateGroup(groupId, group =>
      applyQuotesToSummary(messages.reduce(applyMessageToSummary, group), messages),
    );
    const countedRevision = this.getGroup(groupId)?.revision ?? Infinity;
    if (messages.some(({ revision }) => revision > countedRevision)) void this.refreshGroups();
  }

  /** Applies the result of a wallpaper or mute change. */
  applyMembership({ groupId, wallpaper, mutedUntil, mutedAlways }: Membership): void {
    this.updateGroup(groupId, group => ({
      ...group,
      membership: { ...group.membership, wallpaper, mutedUntil, mutedAlways },
    }));
    // A list response from before the change may still be in flight.
    void this.refreshGroups();
  }

  applyRemoteRead(marker: ReadMarker): void {
    this.updateGroup(marker.groupId, group => applyReadMarker(group, marker));
    this.recountIfUnread(marker.groupId);
  }

  markRead(groupId: string, { id, sequence }: Pick<Message, 'id' | 'sequence'>): void {
    if (sequence <= (this.getGroup(groupId)?.membership.lastReadSequence ?? Infinity)) return;
    const marker = { lastReadMessageId: id, lastReadSequence: sequence };
    this.updateGroup(groupId, group => applyReadMarker(group, marker));
    this.readMarkers.scheduleSend(groupId, id);
  }

  flushReadMarkers(): void {
    this.readMarkers.flush();
  }

  private recountIfUnread(groupId: string): void {
    if (this.getGroup(groupId)?.unreadCount) void this.refreshGroups();
  }

  private async fetchGroups(): Promise<void> {
    const { api, store, onListed, onRemoved } = this.dependencies;
    const groupsAtRequest = store.getState().groups;
    const listedGroups = (await api.get<GroupList>('/groups')).data.groups;
    if (this.isStopped) return;

    const groups = listedGroups.map(listed => {
      const groupAtRequest = groupsAtRequest.find(({ id }) => id === listed.id);
      return this.reconcileGroup(listed, groupAtRequest);
    });
    for (const { id } of store.getState().groups) {
      if (!groups.some(group => group.id === id)) onRemoved(id);
    }
    listedGroups.forEach(onListed);
    this.setGroups(groups);
  }

  private reconcileGroup(listed: Group, groupAtRequest: Group | undefined): Group {
    const local = this.getGroup(listed.id);
    if (!local) return listed;
    if (local.membership.joinedAt !== listed.membership.joinedAt) {
      this.dependencies.onRemoved(listed.id);
      return listed;
    }
    const isRevisionLower = listed.revision < (groupAtRequest?.revision ?? 0);
    if (this.rolledBackGroupIds.delete(listed.id) || isRevisionLower) {
      this.dependencies.onRolledBack(listed.id);
      return listed;
    }
    const knownMessage = groupAtRequest?.lastMessage;
    if (knownMessage && knownMessage.id !== listed.lastMessage?.id) {
      this.historyVerifier.verifyMessage(knownMessage);
    }
    const { lastReadMessageId, lastReadSequence } = local.membership;
    // The cached marker is the durable record of a read that the server has not received.
    if (lastReadMessageId && lastReadSequence > listed.membership.lastReadSequence) {
      this.readMarkers.scheduleSend(listed.id, lastReadMessageId);
    }
    // Frames overtook this response, so its count is unusable, and the local one may be outdated.
    if (listed.revision < local.revision && local.unreadCount > 0) void this.refreshGroups();
    // What is unchanged keeps its identity, so that a refresh renders nothing again.
    return replaceEqualDeep(local, mergeSummary(local, listed));
  }

  private setGroups(unsorted: Group[]): void {
    if (this.isStopped) return;
    const groups = sortByActivity(unsorted);
    writeRecord(this.dependencies.cache, GROUPS_KEY, groups).catch(logError);
    this.dependencies.store.setState({ groups, status: 'ready' });
  }
}
