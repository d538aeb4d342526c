import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Invitation } from '@shared/api';
import { Avatar, IconButton, ListRow } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';

import { useInvitationSharing } from '../hooks/useInvitationSharing';
import { formatInvitationStatus, getInvitationStatus } from '../services/invitationText';

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const { shareMessage } = useInvitationSharing(invitation);
  const { userId, displayName: name } = invitation;
  const isPending = getInvitationStatus(invitation, Date.now()) === 'pending';
  const statusText = formatInvitationStatus(invitation, Date.now());
  return (
    <View className="justify-center">
      <ListRow
        title={name}
        subtitle={
          invitation.role === 'admin' ? `${t('common:roles.admin')} · ${statusText}` : statusText
        }
        leading={<Avatar id={userId} name={name} isInactive={!isPending} />}
        trailing={isPending ? <View className="w-11" /> : undefined}
        onPress={() => navigation.navigate('Invitation', { userId })}
      />
      {/* A sibling of the row, because a screen reader cannot focus a button inside a button. */}
      {isPending && (
        <View className="absolute right-3">
          <IconButton
            variant="tinted"
            icon="share-outline"
            label={t('invitation.shareWith', { name })}
            onPress={shareMessage}
          />
        </View>
      )}
    </View>
  );
}
