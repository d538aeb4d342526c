import { useEffect } from 'react';

import { logError } from '@shared/async';
import { useServices } from '@shared/services';

import { useOpenInvitationLink } from '../hooks/useOpenInvitationLink';

/** Opens invitation links. Mount it once, beside the root navigator, after the session is restored. */
export function InvitationLinkListener(): null {
  const { platform, session } = useServices();
  const openInvitationLink = useOpenInvitationLink();
  useEffect(() => {
    // Android repeats the launch URL when it restores the app, long after the link was used.
    if (session.store.getState().status === 'signedOut') {
      platform.links.getInitialUrl().then(url => url && openInvitationLink(url), logError);
    }
    return platform.links.subscribe(openInvitationLink);
  }, [openInvitationLink, platform, session]);
  return null;
}
