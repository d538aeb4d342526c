export type { ConversationState } from './Conversation';
export { DraftStore } from './DraftStore';
export type { Draft } from './DraftStore';
export type { GroupsState } from './GroupDirectory';
export { getLastSequence, isMuted, isUnread } from './groupSummary';
export { useConversation, useDraft, useGroup, useGroups, useGroupValue } from './hooks';
export type { ConversationView } from './hooks';
export { applyChangedQuotes, getChangedQuotes, toQuote } from './messageMerge';
export { SyncEngine } from './SyncEngine';
