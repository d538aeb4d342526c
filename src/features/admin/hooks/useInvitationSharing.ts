import { useTranslation } from 'react-i18next';

import type { Invitation } from '@shared/api';
import { showErrorToast, showSuccessToast } from '@shared/components';
import { usePlatform } from '@shared/hooks';
import { useSession } from '@shared/session';

import { formatInvitationMessage } from '../services/invitationText';

interface InvitationSharing {
  copyCode: () => void;
  copyMessage: () => void;
  shareMessage: () => void;
}

export function useInvitationSharing(invitation: Invitation): InvitationSharing {
  const { t } = useTranslation('admin');
  const { clipboard, shareSheet } = usePlatform();
  const serverUrl = useSession(state => state.serverUrl);
  return {
    copyCode: () => {
      clipboard.copyText(invitation.code);
      showSuccessToast(t('invitation.codeCopied'));
    },
    copyMessage: () => {
      clipboard.copyText(formatInvitationMessage(invitation, serverUrl));
      showSuccessToast(t('invitation.messageCopied'));
    },
    shareMessage: () => {
      shareSheet
        .shareText(formatInvitationMessage(invitation, serverUrl))
        .catch(() => showErrorToast(t('invitation.shareFailed')));
    },
  };
}
