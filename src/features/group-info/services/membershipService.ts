import type { ApiClient } from '@shared/api';

export async function leaveGroup(api: ApiClient, groupId: string): Promise<void> {
  await api.delete(`/groups/${groupId}/membership`);
}
