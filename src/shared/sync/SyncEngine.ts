import { createStore } from 'zustand/vanilla';

import type { EncryptedCache } from '@platform';
import {
  type ApiClient,
  ApiError,
  type Group,
  type Membership,
  type MembershipUpdate,
  type Message,
} from '@shared/api';
import { Emitter, logError } from '@shared/async';
import type { ConnectionStatus, RealtimeClient } from '@shared/realtime';
import type { AppEvents } from '@shared/services';

import { Conversation } from './Conversation';
import { GroupDirectory, type GroupsState } from './GroupDirectory';
import { GroupReplica } from './GroupReplica';
import { MemberWatcher } from './MemberWatcher';
import { getGroupKeyPrefix } from './MessageCache';

const INITIAL_STATE: GroupsState = { groups: [], status: 'loading' };
const MESSAGE_FRAME_TYPES = [
  'message.ack',
  'message.new',
  'message.updated',
  'message.deleted',
  'reaction.changed',
] as const;

interface SyncDependencies {
  api: ApiClient;
  cache: EncryptedCache;
  realtime: RealtimeClient;
  connection: ConnectionStatus;
  events: AppEvents;
}

/** Routes frames and HTTP results to the group list, the cached ranges and open conversations. */
export class SyncEngine {
  readonly store = createStore<GroupsState>(() => INITIAL_STATE);
  /** Carries one group's messages from any source, possibly more than once. */
  readonly messagesReceived = new Emitter<Message[]>();
  readonly members: MemberWatcher;

  private readonly replicas = new Map<string, GroupReplica>();
  private readonly conversations = new Map<string, Conversation>();
  private directory: GroupDirectory | null = null;

  constructor(private readonly dependencies: SyncDependencies) {
    this.members = new MemberWatcher(dependencies.api, (groupId, members) => {
      this.directory?.updateGroup(groupId, group => ({ ...group, members }));
      this.conversations.get(groupId)?.refreshSenderNames();
    });
    this.subscribeToFrames(dependencies.realtime);
  }

  /** Resolves when the cached group list is in `store`; it never waits for the network. */
  async start(): Promise<void> {
    const directory = new GroupDirectory({
      ...this.dependencies,
      store: this.store,
      onListed: group => this.catchUpListedGroup(group),
      onRemoved: groupId => {
        void this.dependencies.events.groupRemoved.emit(groupId);
        this.eraseMessages(groupId);
      },
      onRolledBack: groupId => this.eraseMessages(groupId),
      onRefreshResult: error => this.reportResult('groups', error),
    });
    this.directory = directory;
    await directory.loadCachedGroups().catch(logError);
    this.store.getState().groups.forEach(group => this.ensureReplica(group));
    void directory.refreshGroups();
  }

  stop(): void {
    this.directory?.stop();
    this.directory = null;
    this.members.stopAll();
    this.replicas.forEach(replica => replica.dispose());
    this.replicas.clear();
    this.conversations.forEach(conversation => conversation.reset());
    this.store.setState(INITIAL_STATE);
  }

  getGroup(groupId: string): Group | undefined {
    return this.directory?.getGroup(groupId);
  }

  getConversation(groupId: string): Conversation {
    let conversation = this.conversations.get(groupId);
    if (!conversation) {
      conversation = new Conversation({
        getReplica: () => this.replicas.get(groupId),
        getMembers: () => this.getGroup(groupId)?.members,
      });
      this.conversations.set(groupId, conversation);
    }
    return conversation;
  }

  /** Reconciles the group list, then catches up each group that is behind. Never rejects. */
  async refreshGroups(): Promise<void> {
    await this.directory?.refreshGroups();
  }

  /** Resolves after an attempt to bring the group's messages up to date. Never rejects. */
  async catchUp(groupId: string): Promise<void> {
    await this.refreshGroups();
    await this.replicas.get(groupId)?.catchUp(0);
  }

  applyMessage(message: Message): void {
    const replica = this.replicas.get(message.groupId);
    if (!replica) return void this.refreshGroups();
    replica.applyMessage(message).catch(logError);
  }

  /** Takes effect locally at once, and reaches the server when it can. */
  markRead(groupId: string, message: Pick<Message, 'id' | 'sequence'>): void {
    this.directory?.markRead(groupId, message);
  }

  flushReadMarkers(): void {
    this.directory?.flushReadMarkers();
  }

  async updateMembership(
    groupId: string,
    update: Pick<MembershipUpdate, 'mute' | 'wallpaper'>,
  ): Promise<void> {
    const { api } = this.dependencies;
    const response = await api.patch<Membership>(`/groups/${groupId}/membership`, update);
    this.directory?.applyMembership(response.data);
  }

  private subscribeToFrames(realtime: RealtimeClient): void {
    for (const type of MESSAGE_FRAME_TYPES) {
      realtime.subscribe(type, ({ data }) => this.applyMessage(data.message));
    }
    for (const type of ['session.ready', 'user.changed'] as const) {
      realtime.subscribe(type, () => {
        this.members.refreshAll();
        return this.refreshGroups();
      });
    }
    realtime.subscribe('membership.changed', ({ data }) => {
      this.members.refreshGroup(data.groupId);
      return this.refreshGroups();
    });
    realtime.subscribe('read.changed', ({ data }) => this.directory?.applyRemoteRead(data));
  }

  private catchUpListedGroup(group: Group): void {
    void this.ensureReplica(group).catchUp(group.revision);
    this.conversations.get(group.id)?.reloadIfNeeded();
  }

  private ensureReplica(group: Group): GroupReplica {
    let replica = this.replicas.get(group.id);
    if (!replica) {
      replica = new GroupReplica(group, {
        ...this.dependencies,
        onMessages: messages => this.distributeMessages(group.id, messages),
        onCatchUpResult: error => this.reportResult(group.id, error),
      });
      this.replicas.set(group.id, replica);
    }
    return replica;
  }

  private distributeMessages(groupId: string, messages: Message[]): void {
    this.conversations.get(groupId)?.applyMessages(messages);
    void this.messagesReceived.emit(messages);
    this.directory?.applyMessages(groupId, messages);
    for (const message of messages) {
      if (message.deletedAt !== null || message.media?.purged) {
        void this.dependencies.events.messageErased.emit(message);
      }
    }
  }

  private eraseMessages(groupId: string): void {
    const { cache, connection } = this.dependencies;
    this.replicas.get(groupId)?.dispose();
    this.replicas.delete(groupId);
    this.conversations.get(groupId)?.reset();
    connection.setFailing(groupId, false);
    cache
      .writeBatch([{ type: 'deletePrefix', prefix: getGroupKeyPrefix(groupId) }])
      .catch(logError);
  }

  private reportResult(source: string, error: unknown): void {
    const apiError = error instanceof ApiError ? error : null;
    if (error && !apiError) logError(error);
    this.dependencies.connection.setFailing(source, apiError?.kind === 'unreachable');
    // The list confirms the removal, so a spurious 404 from a proxy erases nothing.
    if (apiError?.status === 404 && apiError.code === 'not_found' && this.replicas.has(source)) {
      void this.refreshGroups();
    }
  }
}
