import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Device } from '@shared/api';
import { useServices } from '@shared/services';

import { fetchDevices, signOutDevice } from '../services/accountService';

const deviceKeys = { list: ['devices'] as const };

export function useMyDevices(): UseQueryResult<Device[]> {
  const { api } = useServices();
  return useQuery({ queryKey: deviceKeys.list, queryFn: () => fetchDevices(api) });
}

export function useDeviceSignOut(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deviceId => signOutDevice(api, deviceId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: deviceKeys.list }),
  });
}
