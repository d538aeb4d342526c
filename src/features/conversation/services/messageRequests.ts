import type { ApiClient, Emoji, Message } from '@shared/api';

export async function editMessage(api: ApiClient, id: string, text: string): Promise<Message> {
  return (await api.patch<Message>(`/messages/${id}`, { text })).data;
}

export async function deleteMessage(api: ApiClient, id: string): Promise<void> {
  await api.delete(`/messages/${id}`);
}

/** Sets the user's reaction, or removes it when `emoji` is null. */
export async function saveReaction(
  api: ApiClient,
  id: string,
  emoji: Emoji | null,
): Promise<Message> {
  const path = `/messages/${id}/reaction`;
  return (await (emoji ? api.put<Message>(path, { emoji }) : api.delete<Message>(path))).data;
}
