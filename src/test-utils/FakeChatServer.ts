import type {
  Emoji,
  ErrorCode,
  Group,
  Message,
  MessagePage,
  ServerFrame,
  Session,
  SocketMessage,
  User,
} from '@shared/api';
import { toQuote } from '@shared/sync';

export const OWN_USER_ID = 'user-ana';
export const OTHER_USER_ID = 'user-omar';
const CHANGES_PAGE_SIZE = 200;

export interface FakeRequest {
  method: string;
  path: string;
  params: Record<string, number | undefined>;
  body: Record<string, unknown>;
}

export interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

export function createErrorResponse(status: number, code: ErrorCode): FakeResponse {
  return { status, data: { code, message: code } };
}

/** The server's groups and messages in memory, as one user sees them. */
export class FakeChatServer {
  user: User = {
    id: OWN_USER_ID,
    displayName: 'Ana',
    contact: 'ana@example.org',
    role: 'member',
    status: 'active',
    emailReminders: false,
    createdAt: '2027-01-01T00:00:00Z',
  };
  readonly displayNames: Record<string, string> = { [OWN_USER_ID]: 'Ana', [OTHER_USER_ID]: 'Omar' };
  /** Replaces a response, or adds a route. Returning undefined selects the built-in route. */
  interceptRequest: (request: FakeRequest) => FakeResponse | undefined = () => undefined;
  publishFrame: (frame: ServerFrame) => void = () => undefined;

  private readonly groups = new Map<string, Group>();
  private readonly messagesByGroup = new Map<string, Message[]>();
  private readonly messagesById = new Map<string, Message>();

  createSession(): Session {
    return { token: 'token-1', user: this.user, device: { id: 'device-1' } as Session['device'] };
  }

  /** Adds the user to the group `id`, creating it or replacing an earlier membership. */
  joinGroup(id: string, fields: Partial<Group> = {}): void {
    const joinedAt = new Date().toISOString();
    if (!this.messagesByGroup.has(id)) this.messagesByGroup.set(id, []);
    const revision = Math.max(0, ...this.listMessages(id).map(message => message.revision));
    this.groups.set(id, {
      id,
      name: id,
      postingPolicy: 'all',
      allowedMedia: ['photo', 'video', 'pdf'],
      retentionDays: null,
      createdBy: OTHER_USER_ID,
      createdAt: '2020-01-01T00:00:00Z',
      memberCount: 2,
      revision,
      unreadCount: 0,
      postingAllowed: true,
      lastMessage: null,
      membership: {
        groupId: id,
        userId: OWN_USER_ID,
        canPost: false,
        canDownload: false,
        joinedAt,
        lastReadMessageId: null,
        lastReadSequence: revision,
        wallpaper: null,
        mutedUntil: null,
        mutedAlways: false,
      },
      ...fields,
    });
    this.publishFrame({ type: 'membership.changed', data: { groupId: id } });
  }

  leaveGroup(groupId: string): void {
    this.groups.delete(groupId);
    this.publishFrame({ type: 'membership.changed', data: { groupId } });
  }

  /** Loses the messages after `revision` without a frame, as restoring a disk snapshot does. */
  rollBackGroup(groupId: string, revision: number): void {
    const messages = this.messagesByGroup.get(groupId)!;
    this.messagesByGroup.set(
      groupId,
      messages.filter(({ sequence }) => sequence <= revision),
    );
    this.groups.get(groupId)!.revision = revision;
  }

  getGroup(groupId: string): Group {
    const group = this.groups.get(groupId)!;
    const messages = this.messagesByGroup.get(groupId)!;
    const { lastReadSequence } = group.membership;
    const unreadCount = messages.filter(
      ({ senderId, deletedAt, sequence }) =>
        senderId !== OWN_USER_ID && !deletedAt && sequence > lastReadSequence,
    ).length;
    const lastMessage = messages.length > 0 ? this.resolveMessage(messages.at(-1)!) : null;
    return { ...group, membership: { ...group.membership }, unreadCount, lastMessage };
  }

  listMessages(groupId: string): Message[] {
    return this.messagesByGroup.get(groupId)!.map(message => this.resolveMessage(message));
  }

  /** Posts as the other member, unless `fields` names a sender. */
  postMessage(groupId: string, text: string | null, fields: Partial<Message> = {}): Message {
    const sequence = ++this.groups.get(groupId)!.revision;
    const message: Message = {
      id: `${groupId}-message-${sequence}`,
      clientId: `${groupId}-client-${sequence}`,
      groupId,
      senderId: OTHER_USER_ID,
      senderName: '',
      sequence,
      revision: sequence,
      kind: 'text',
      text,
      replyToId: null,
      replyTo: null,
      mediaId: null,
      media: null,
      viewOnce: false,
      viewOnceState: null,
      openedCount: null,
      reactions: [],
      createdAt: new Date().toISOString(),
      editedAt: null,
      deletedAt: null,
      removedByAdmin: false,
      ...fields,
    };
    this.messagesByGroup.get(groupId)!.push(message);
    this.messagesById.set(message.id, message);
    return this.publishMessage('message.new', message);
  }

  /** Posts "1", "2" … `count`. */
  postNumberedMessages(groupId: string, count: number): Message[] {
    return Array.from({ length: count }, (_, index) => this.postMessage(groupId, `${index + 1}`));
  }

  editMessage(id: string, text: string): Message {
    return this.changeMessage('message.updated', id, { text, editedAt: new Date().toISOString() });
  }

  deleteMessage(id: string): Message {
    const changes = { text: null, reactions: [], deletedAt: new Date().toISOString() };
    return this.changeMessage('message.deleted', id, changes);
  }

  setReaction(id: string, emoji: Emoji, userId = OTHER_USER_ID): Message {
    return this.changeMessage('reaction.changed', id, { reactions: [{ userId, emoji }] });
  }

  setReadMarker(messageId: string): void {
    const { groupId, sequence } = this.messagesById.get(messageId)!;
    const { membership } = this.groups.get(groupId)!;
    if (sequence <= membership.lastReadSequence) return;
    const marker = { lastReadMessageId: messageId, lastReadSequence: sequence };
    Object.assign(membership, marker);
    const { unreadCount } = this.getGroup(groupId);
    this.publishFrame({ type: 'read.changed', data: { groupId, unreadCount, ...marker } });
  }

  /** Returns the answer to a `message.send` frame. */
  handleSend({ groupId, clientId, text = null, ...fields }: SocketMessage): ServerFrame {
    const group = this.groups.get(groupId);
    const stored = this.messagesByGroup.get(groupId)?.find(item => item.clientId === clientId);
    if (!group || (!stored && !group.postingAllowed)) {
      const code = group ? 'posting_forbidden' : 'not_found';
      return { type: 'message.rejected', data: { clientId, status: group ? 403 : 404, code } };
    }
    const message = stored
      ? this.resolveMessage(stored)
      : this.postMessage(groupId, text, { ...fields, clientId, senderId: OWN_USER_ID });
    return { type: 'message.ack', data: { clientId, message } };
  }

  handleRequest(request: FakeRequest): FakeResponse {
    const intercepted = this.interceptRequest(request);
    if (intercepted) return intercepted;
    if (request.path === '/me') return { status: 200, data: this.user };
    if (request.path === '/auth/sign-out') return { status: 204 };
    if (request.path === '/devices/location') return { status: 204 };
    if (request.path === '/groups') {
      const groups = [...this.groups.keys()].map(id => this.getGroup(id));
      return { status: 200, data: { groups } };
    }
    const [, groupId = '', route] = /^\/groups\/([^/]+)\/?(.*)$/.exec(request.path) ?? [];
    const data = this.groups.has(groupId) && this.handleGroupRoute(groupId, route, request);
    return data ? { status: 200, data } : createErrorResponse(404, 'not_found');
  }

  private handleGroupRoute(groupId: string, route: string | undefined, request: FakeRequest) {
    if (route === 'messages') return this.readHistory(groupId, request.params);
    if (route === 'changes') return this.readChanges(groupId, request.params.afterRevision!);
    if (route === 'membership') return this.updateMembership(groupId, request.body);
    if (route !== '') return null;
    const members = Object.entries(this.displayNames).map(([userId, displayName]) => ({
      ...{ userId, displayName, role: 'member', status: 'active' },
      ...{ canPost: false, canDownload: false, joinedAt: '2020-01-01T00:00:00Z' },
    }));
    return { ...this.getGroup(groupId), members };
  }

  private updateMembership(groupId: string, update: FakeRequest['body']) {
    const { membership } = this.groups.get(groupId)!;
    if (update.lastReadMessageId) this.setReadMarker(update.lastReadMessageId as string);
    if (update.mute) membership.mutedAlways = update.mute !== 'off';
    if ('wallpaper' in update) membership.wallpaper = update.wallpaper as string | null;
    return membership;
  }

  private readHistory(groupId: string, params: FakeRequest['params']): MessagePage {
    const { beforeSequence = Infinity, afterSequence, limit = 50 } = params;
    const matches = this.listMessages(groupId).filter(
      ({ sequence }) => sequence < beforeSequence && sequence > (afterSequence ?? 0),
    );
    return {
      messages: afterSequence === undefined ? matches.slice(-limit) : matches.slice(0, limit),
      revision: this.groups.get(groupId)!.revision,
      hasMore: matches.length > limit,
    };
  }

  private readChanges(groupId: string, afterRevision: number): MessagePage {
    const matches = this.listMessages(groupId)
      .filter(({ revision }) => revision > afterRevision)
      .sort((first, second) => first.revision - second.revision);
    const messages = matches.slice(0, CHANGES_PAGE_SIZE);
    const hasMore = matches.length > messages.length;
    const { revision } = hasMore ? messages.at(-1)! : this.groups.get(groupId)!;
    return { messages, revision, hasMore };
  }

  private changeMessage(
    type: 'message.updated' | 'message.deleted' | 'reaction.changed',
    id: string,
    changes: Partial<Message>,
  ): Message {
    const message = this.messagesById.get(id)!;
    Object.assign(message, changes, { revision: ++this.groups.get(message.groupId)!.revision });
    return this.publishMessage(type, message);
  }

  private publishMessage(
    type: 'message.new' | 'message.updated' | 'message.deleted' | 'reaction.changed',
    stored: Message,
  ): Message {
    const message = this.resolveMessage(stored);
    this.publishFrame({ type, data: { message } });
    return message;
  }

  private resolveMessage(message: Message): Message {
    const quoted = message.replyToId ? this.messagesById.get(message.replyToId) : undefined;
    return {
      ...message,
      senderName: this.displayNames[message.senderId]!,
      replyTo: quoted
        ? { ...toQuote(quoted), senderName: this.displayNames[quoted.senderId]! }
        : null,
    };
  }
}
