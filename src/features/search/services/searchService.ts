import type { ApiClient, Message, SearchPage } from '@shared/api';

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

/** Replaces each result with its newer copy from `changesById`, and drops the deleted ones. */
export function applyMessageChanges(
  results: Message[],
  changesById: ReadonlyMap<string, Message>,
): Message[] {
  return results
    .map(result => {
      const change = changesById.get(result.id);
      return change && change.revision > result.revision ? change : result;
    })
    .filter(message => message.deletedAt === null);
}
