import type { ReactElement, ReactNode } from 'react';

import type { AdminGroup } from '@shared/api';

import { useAdminGroups } from '../hooks/adminQueries';
import { useListItem } from '../hooks/useListItem';
import { AdminPage } from './AdminPage';
import { QueryContent } from './QueryContent';

interface GroupPageProps {
  title: string;
  groupId: string;
  renderAction?: (group: AdminGroup) => ReactNode;
  children: (group: AdminGroup) => ReactElement;
}

/** An `AdminPage` about one group, which closes when the group is deleted. */
export function GroupPage({
  title,
  groupId,
  renderAction,
  children,
}: GroupPageProps): ReactElement {
  const groupsQuery = useAdminGroups();
  const group = useListItem(groupsQuery, ({ id }) => id === groupId);
  return (
    <AdminPage title={title} action={group && renderAction?.(group)}>
      <QueryContent queries={[groupsQuery]}>{group && children(group)}</QueryContent>
    </AdminPage>
  );
}
