import type { ApiClient, SearchPage } from '@shared/api';

export const MAX_QUERY_LENGTH = 200;

interface SearchRequest {
  query: string;
  groupId?: string;
  cursor?: string;
}

export async function searchMessages(
  api: ApiClient,
  params: SearchRequest,
  signal: AbortSignal,
): Promise<SearchPage> {
  return (await api.get<SearchPage>('/messages/search', { params, signal })).data;
}
