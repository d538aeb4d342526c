import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@shared/api';
import { ActionRow, Card, type IconName, Section } from '@shared/components';
import { useCurrentUser } from '@shared/session';

import { updateUser } from '../services/adminService';
import { getUserActions, type UserAction, userUpdates } from '../services/userActions';
import { type ConfirmableRequest, ConfirmRequestSheet } from './ConfirmRequestSheet';
import { Note } from './Note';

const appearances: Record<UserAction, { icon: IconName; tone: 'primary' | 'danger' }> = {
  promote: { icon: 'shield-checkmark-outline', tone: 'primary' },
  demote: { icon: 'shield-outline', tone: 'primary' },
  stepDown: { icon: 'shield-outline', tone: 'primary' },
  deactivate: { icon: 'ban-outline', tone: 'danger' },
  deactivateSelf: { icon: 'ban-outline', tone: 'danger' },
  reactivate: { icon: 'refresh-outline', tone: 'primary' },
};

/** The role and status changes that are possible for `user`. */
export function UserAccess({ user, users }: { user: User; users: User[] }): ReactElement {
  const { t } = useTranslation('admin');
  const actions = getUserActions(user, users, useCurrentUser().id);
  const [request, setRequest] = useState<ConfirmableRequest | null>(null);

  function confirmAction(action: UserAction): void {
    const name = user.displayName;
    setRequest({
      title: t(`user.${action}.title`, { name }),
      message: t(`user.${action}.message`),
      confirmLabel: t(`user.${action}.action`),
      successMessage: t(`user.${action}.done`, { name }),
      variant: appearances[action].tone,
      send: api => updateUser(api, user.id, userUpdates[action]),
    });
  }

  return (
    <Section title={t('user.access')}>
      <Card>
        {actions.length === 0 && <Note text={t('user.onlyAdministrator')} className="mx-3 py-4" />}
        {actions.map(action => (
          <ActionRow
            key={action}
            {...appearances[action]}
            title={t(`user.${action}.action`)}
            onPress={() => confirmAction(action)}
          />
        ))}
      </Card>
      <ConfirmRequestSheet request={request} onClose={() => setRequest(null)} />
    </Section>
  );
}
