import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, loadNextPage, PageFooter } from '@shared/components';
import { useDateFormats } from '@shared/hooks';
import { groupItems } from '@shared/utils/groupItems';

import { AdminPage } from '../components/AdminPage';
import { AuditEntryRow } from '../components/AuditEntryRow';
import { QueryContent } from '../components/QueryContent';
import { useAuditLog } from '../hooks/adminQueries';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const { formatDay } = useDateFormats();
  const auditQuery = useAuditLog();
  const entries = auditQuery.data?.pages.flatMap(page => page.entries) ?? [];
  const sections = [...groupItems(entries, entry => formatDay(entry.createdAt))].map(
    ([day, dayEntries]) => ({
      key: day,
      title: day,
      rows: dayEntries.map(entry => ({
        key: String(entry.id),
        content: <AuditEntryRow entry={entry} />,
      })),
    }),
  );
  const emptyState = (
    <EmptyState
      icon="time-outline"
      title={t('audit.emptyTitle')}
      message={t('audit.emptyMessage')}
    />
  );

  return (
    <AdminPage title={t('audit.title')}>
      <QueryContent queries={[auditQuery]} emptyState={entries.length === 0 && emptyState}>
        <CardList
          sections={sections}
          onEndReached={() => loadNextPage(auditQuery)}
          footer={<PageFooter query={auditQuery} />}
        />
      </QueryContent>
    </AdminPage>
  );
}
