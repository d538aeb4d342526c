import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@shared/api';
import { useServices } from '@shared/services';

import { adminQueryKeys } from './adminQueries';

/** Stays pending until the admin queries hold the result, so that the next screen can read it. */
export function useAdminMutation<Result, Variables = void>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const refetchQueries = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: adminQueryKeys.all, refetchType: 'all' });
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(api, variables),
    onSuccess: refetchQueries,
    // A refusal often means that another administrator changed the same data.
    onError: () => void refetchQueries(),
  });
}
