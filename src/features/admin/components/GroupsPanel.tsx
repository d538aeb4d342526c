import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, EmptyState } from '@shared/components';
import { useAppNavigation } from '@shared/navigation';

import { useAdminGroups } from '../hooks/adminQueries';
import { GroupRow } from './GroupRow';
import { QueryContent } from './QueryContent';

export function GroupsPanel(): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const groupsQuery = useAdminGroups();
  const rows = (groupsQuery.data ?? []).map(group => ({
    key: group.id,
    content: <GroupRow group={group} />,
  }));
  const emptyState = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('groups.emptyTitle')}
      message={t('groups.emptyMessage')}
      action={
        <Button
          variant="tinted"
          label={t('groups.createFirst')}
          onPress={() => navigation.navigate('NewGroup')}
        />
      }
    />
  );

  return (
    <QueryContent queries={[groupsQuery]} emptyState={rows.length === 0 && emptyState}>
      <CardList
        sections={[{ key: 'groups', title: t('groups.list', { count: rows.length }), rows }]}
      />
    </QueryContent>
  );
}
