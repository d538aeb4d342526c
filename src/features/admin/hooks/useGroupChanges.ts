import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type AdminGroup, getErrorText } from '@shared/api';
import { showErrorToast } from '@shared/components';
import { useServices } from '@shared/services';

import { putGroupMember, updateGroup } from '../services/adminService';
import { applyGroupChange, type GroupChange } from '../services/groupChanges';
import { adminQueryKeys } from './adminQueries';

interface GroupChanges {
  /** The saved group with every pending change applied. */
  group: AdminGroup;
  submitChange: (change: GroupChange) => void;
}

/**
 * Sends changes in order and shows them at once. Pending changes stay out of the query cache, so
 * a refetch cannot revert them and a failed change reverts only itself.
 */
export function useGroupChanges(savedGroup: AdminGroup): GroupChanges {
  const { t } = useTranslation('admin');
  const { api } = useServices();
  const queryClient = useQueryClient();
  const groupId = savedGroup.id;
  const mutationKey = adminQueryKeys.groupChanges(groupId);

  const { mutate } = useMutation({
    mutationKey,
    scope: { id: groupId },
    mutationFn: (change: GroupChange) =>
      'rules' in change
        ? updateGroup(api, groupId, change.rules)
        : putGroupMember(api, groupId, change.userId, change.permissions),
    onSuccess: (_, change) => {
      queryClient.setQueryData<AdminGroup[]>(adminQueryKeys.groups, groups =>
        groups?.map(group => (group.id === groupId ? applyGroupChange(group, change) : group)),
      );
      void queryClient.invalidateQueries({ queryKey: adminQueryKeys.groups });
    },
    onError: error => showErrorToast(t('group.changeFailed', { reason: getErrorText(error) })),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables as GroupChange,
  });

  return { group: pendingChanges.reduce(applyGroupChange, savedGroup), submitChange: mutate };
}
