import { StackActions } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback } from 'react';

import { showErrorToast } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import { useServices } from '@shared/services';

import { parseInvitationLink } from '../services/invitationLink';

/** Returns a function that fills Welcome from a link in `text`, and reports whether it found one. */
export function useOpenInvitationLink(): (text: string) => boolean {
  const navigation = useAppNavigation();
  const { config, session } = useServices();
  return useCallback(
    text => {
      const result = parseInvitationLink(text, config.allowsInsecureServer);
      if (!result) return false;
      if (session.store.getState().status !== 'signedOut') {
        showErrorToast(t('link.alreadySignedIn', { ns: 'auth' }));
      } else if ('problem' in result) {
        showErrorToast(t(`link.${result.problem}`, { ns: 'auth' }));
      } else {
        navigation.dispatch(StackActions.popTo('Welcome', result));
      }
      return true;
    },
    [config, navigation, session],
  );
}
