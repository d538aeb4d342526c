import { useMutation } from '@tanstack/react-query';

import { getErrorText } from '@shared/api';
import { showErrorToast } from '@shared/components';
import { useServices } from '@shared/services';
import { useSession } from '@shared/session';

interface LocationConsent {
  hasConsent: boolean;
  /** Asks for the OS permission when `isAllowed`. A denial is stored as no consent. */
  setConsent: (isAllowed: boolean) => void;
  isRequestingPermission: boolean;
  isPermissionDenied: boolean;
  dismissDenial: () => void;
}

export function useLocationConsent(): LocationConsent {
  const { platform, session } = useServices();
  const hasConsent = useSession(state => state.locationConsent === true);
  const change = useMutation({
    mutationFn: async (isAllowed: boolean) => {
      const isGranted = isAllowed && (await platform.location.requestPermission());
      await session.setLocationConsent(isGranted);
      return isGranted;
    },
    onError: error => showErrorToast(getErrorText(error)),
  });
  return {
    hasConsent,
    setConsent: change.mutate,
    isRequestingPermission: change.isPending && change.variables,
    isPermissionDenied: change.isSuccess && change.variables && !change.data,
    dismissDenial: change.reset,
  };
}
