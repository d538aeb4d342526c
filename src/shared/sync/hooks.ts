import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Group } from '@shared/api';
import { useServices } from '@shared/services';

import type { Conversation, ConversationState } from './Conversation';
import { type Draft, EMPTY_DRAFT } from './DraftStore';
import type { GroupsState } from './GroupDirectory';

export type ConversationView = ConversationState &
  Pick<Conversation, 'loadOlder' | 'loadNewer' | 'loadAround' | 'loadLatest'>;

export function useGroups(): GroupsState {
  return useStore(useServices().sync.store);
}

function useMemberUpdates(groupId: string): void {
  const { sync } = useServices();
  useEffect(() => sync.members.watchGroup(groupId), [sync, groupId]);
}

/**
 * Returns undefined when the user is not a member. The caller renders again only when the result of
 * `select` changes, by shallow comparison.
 */
export function useGroupValue<Value>(
  groupId: string | undefined,
  select: (group: Group) => Value,
): Value | undefined {
  return useStore(
    useServices().sync.store,
    useShallow(({ groups }) => {
      const group = groups.find(({ id }) => id === groupId);
      return group && select(group);
    }),
  );
}

/** Returns undefined when the user is not a member. Loads `members` and keeps it current. */
export function useGroup(groupId: string): Group | undefined {
  useMemberUpdates(groupId);
  return useGroupValue(groupId, group => group);
}

export function useConversation(groupId: string): ConversationView {
  const conversation = useServices().sync.getConversation(groupId);
  useMemberUpdates(groupId);
  useEffect(() => conversation.open(), [conversation]);
  const state = useStore(
    conversation.store,
    useShallow(current => current),
  );
  return useMemo(() => {
    const { loadOlder, loadNewer, loadAround, loadLatest } = conversation;
    return { ...state, loadOlder, loadNewer, loadAround, loadLatest };
  }, [conversation, state]);
}

export function useDraft(groupId: string): Draft {
  return useStore(useServices().drafts.store, drafts => drafts[groupId] ?? EMPTY_DRAFT);
}
