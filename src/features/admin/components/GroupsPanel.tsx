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
  return (
    <QueryContent queries={[groupsQuery]}>
      <CardList
        sections={[{ key: 'groups', title: t('groups.list', { count: rows.length }), rows }]}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('groups.emptyTitle')}
            message={t('groups.emptyMessage')}
            action={
              <Button
                isCompact
                variant="secondary"
                label={t('groups.createFirst')}
                onPress={() => navigation.navigate('NewGroup')}
              />
            }
          />
        }
      />
    </QueryContent>
  );
}
