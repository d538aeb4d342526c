import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ProfileUpdate, User } from '@shared/api';
import { useServices } from '@shared/services';

import { updateProfile } from '../services/accountService';

export function useProfileUpdate(): UseMutationResult<User, Error, ProfileUpdate> {
  const { api, session } = useServices();
  return useMutation({
    scope: { id: 'profile' },
    mutationFn: update => updateProfile(api, update),
    onSuccess: user => session.setUser(user),
  });
}
