import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Invitation } from '@shared/api';
import { Button, Card, PressableScale, Text } from '@shared/components';
import { formatInvitationCode } from '@shared/forms';

import { useInvitationSharing } from '../hooks/useInvitationSharing';
import { formatInvitationStatus } from '../services/invitationText';

export function InvitationCodeCard({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { copyCode, copyMessage, shareMessage } = useInvitationSharing(invitation);
  const { code, displayName: name } = invitation;
  return (
    <Card className="gap-4 p-4">
      <PressableScale aria-label={t('invitation.copyCode', { code })} onPress={copyCode}>
        <View className="items-center gap-1 rounded-input bg-primary-tint py-4">
          <Text variant="sectionLabel" color="primary">
            {t('invitation.code')}
          </Text>
          <Text variant="display" className="text-center" style={{ letterSpacing: 1 }}>
            {formatInvitationCode(code)}
          </Text>
          <Text variant="secondary" color="primary">
            {formatInvitationStatus(invitation, Date.now())}
          </Text>
        </View>
      </PressableScale>
      <Text variant="secondary" color="textSecondary" className="text-center">
        {t('invitation.instructions', { name })}
      </Text>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('common:actions.copy')}
          onPress={copyMessage}
          className="min-w-[45%] grow"
        />
        <Button
          icon="share-outline"
          label={t('common:actions.share')}
          onPress={shareMessage}
          className="min-w-[45%] grow"
        />
      </View>
    </Card>
  );
}
