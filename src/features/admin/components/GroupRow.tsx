import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminGroup } from '@shared/api';
import { Avatar, ListRow } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';
import { useCurrentUser } from '@shared/session';

import { hasMember } from '../services/groupChanges';

export function GroupRow({ group }: { group: AdminGroup }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const isMember = hasMember(group, useCurrentUser().id);
  const memberCountText = t('common:memberCount', { count: group.members.length });
  return (
    <ListRow
      title={group.name}
      subtitle={isMember ? memberCountText : `${memberCountText} · ${t('groups.notMember')}`}
      leading={<Avatar kind="group" id={group.id} name={group.name} />}
      onPress={() => navigation.navigate('GroupSettings', { groupId: group.id })}
    />
  );
}
