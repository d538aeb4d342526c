import type { Invitation, User } from '@shared/api';
import { foldText, splitSearchTerms } from '@shared/utils/foldText';

export interface DirectoryEntry {
  user: User;
  /** The user's newest invitation. */
  invitation: Invitation | undefined;
}

export interface DirectorySections {
  waiting: DirectoryEntry[];
  active: DirectoryEntry[];
  withoutAccess: DirectoryEntry[];
}

/** `invitations` are ordered newest first. */
export function joinInvitations(users: User[], invitations: Invitation[]): DirectoryEntry[] {
  const newestByUserId = new Map([...invitations].reverse().map(item => [item.userId, item]));
  return users.map(user => ({ user, invitation: newestByUserId.get(user.id) }));
}

export function partitionDirectory(entries: DirectoryEntry[]): DirectorySections {
  const sections: DirectorySections = { waiting: [], active: [], withoutAccess: [] };
  for (const entry of entries) {
    const { user, invitation } = entry;
    if (user.status === 'active') {
      sections.active.push(entry);
    } else if (user.status === 'invited' && invitation?.status !== 'revoked') {
      sections.waiting.push(entry);
    } else {
      sections.withoutAccess.push(entry);
    }
  }
  return sections;
}

/** Keeps the items whose text contains every word of `query`, ignoring case and accents. */
export function filterByText<Item>(
  items: Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const terms = splitSearchTerms(query);
  return items.filter(item => terms.every(term => foldText(getText(item)).includes(term)));
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
