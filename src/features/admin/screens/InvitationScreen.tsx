import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation } from '@shared/api';
import {
  ActionRow,
  Avatar,
  Card,
  IconTile,
  ListRow,
  ProfileHeader,
  ScrollContent,
} from '@shared/components';
import { formatContact } from '@shared/forms';
import { type ScreenProps, useAppNavigation } from '@shared/navigation';

import { AdminPage } from '../components/AdminPage';
import { type ConfirmableRequest, ConfirmRequestSheet } from '../components/ConfirmRequestSheet';
import { InvitationCodeCard } from '../components/InvitationCodeCard';
import { QueryContent } from '../components/QueryContent';
import { ValidityPicker } from '../components/ValidityPicker';
import { useInvitations } from '../hooks/adminQueries';
import { useListItem } from '../hooks/useListItem';
import { reissueInvitation, revokeInvitation } from '../services/adminService';
import { DEFAULT_VALIDITY_DAYS, getInvitationStatus } from '../services/invitationText';

type InvitationAction = 'reissue' | 'revoke';

const statusIcons = {
  expired: <IconTile icon="hourglass-outline" tone="warning" />,
  revoked: <IconTile icon="close-circle-outline" tone="danger" />,
  redeemed: <IconTile icon="checkmark-circle-outline" />,
};

function InvitationDetail({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const [action, setAction] = useState<InvitationAction | null>(null);
  const [expiresInDays, setExpiresInDays] = useState(DEFAULT_VALIDITY_DAYS);
  const { id, userId, displayName: name } = invitation;
  const status = getInvitationStatus(invitation, Date.now());

  const request: ConfirmableRequest | null = action && {
    title: t(`invitation.${action}.title`, { name }),
    message: t(`invitation.${action}.message`, { name }),
    confirmLabel: t(`invitation.${action}.action`),
    successMessage: t(`invitation.${action}.done`),
    variant: action === 'revoke' ? 'danger' : 'primary',
    send: api =>
      action === 'revoke'
        ? revokeInvitation(api, id)
        : reissueInvitation(api, id, { expiresInDays }),
  };

  return (
    <ScrollContent>
      <ProfileHeader
        picture={<Avatar id={userId} name={name} size={64} />}
        title={name}
        subtitle={formatContact(invitation.contact)}
      />
      {status === 'pending' ? (
        <InvitationCodeCard invitation={invitation} />
      ) : (
        <Card>
          <ListRow
            title={t(`invitation.states.${status}`)}
            subtitle={t(`invitation.explanations.${status}`, { name })}
            leading={statusIcons[status]}
          />
        </Card>
      )}
      <Card>
        <ListRow
          title={t('invitation.details')}
          leading={<IconTile icon="person-outline" />}
          onPress={() => navigation.navigate('UserDetail', { userId })}
        />
        {status !== 'redeemed' && (
          <ActionRow
            icon="refresh-outline"
            title={t('invitation.reissue.action')}
            onPress={() => setAction('reissue')}
          />
        )}
        {status === 'pending' && (
          <ActionRow
            tone="danger"
            icon="close-circle-outline"
            title={t('invitation.revoke.action')}
            onPress={() => setAction('revoke')}
          />
        )}
      </Card>
      <ConfirmRequestSheet request={request} onClose={() => setAction(null)}>
        {action === 'reissue' && (
          <ValidityPicker dayCount={expiresInDays} onChange={setExpiresInDays} />
        )}
      </ConfirmRequestSheet>
    </ScrollContent>
  );
}

/** Shows a user's newest invitation, so that a reissued code replaces the earlier one. */
export function InvitationScreen({ route }: ScreenProps<'Invitation'>): ReactElement {
  const { t } = useTranslation('admin');
  const invitationsQuery = useInvitations();
  const invitation = useListItem(invitationsQuery, ({ userId }) => userId === route.params.userId);
  return (
    <AdminPage title={t('invitation.title')}>
      <QueryContent queries={[invitationsQuery]}>
        {invitation && <InvitationDetail invitation={invitation} />}
      </QueryContent>
    </AdminPage>
  );
}
