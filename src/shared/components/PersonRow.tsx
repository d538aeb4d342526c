import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role, UserStatus } from '@shared/api';
import { usePersonName } from '@shared/hooks';

import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { ListRow } from './ListRow';

interface PersonRowProps {
  userId: string;
  person: { displayName: string; role: Role; status: UserStatus };
  subtitle?: string;
  onPress?: () => void;
}

/** A user, with a badge for a status other than active or else for the administrator role. */
export function PersonRow({ userId, person, subtitle, onPress }: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const { displayName, role, status } = person;
  const isDeactivated = status === 'deactivated';
  let badge: ReactElement | undefined;
  if (status !== 'active') {
    badge = <Badge label={t(`statuses.${status}`)} tone={isDeactivated ? 'danger' : 'neutral'} />;
  } else if (role === 'admin') {
    badge = <Badge label={t('roles.admin')} />;
  }
  return (
    <ListRow
      title={usePersonName(userId, displayName)}
      subtitle={subtitle}
      subtitleLineCount={1}
      leading={<Avatar id={userId} name={displayName} isInactive={isDeactivated} />}
      detail={badge}
      onPress={onPress}
    />
  );
}
