import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ErrorState, ListSkeleton, ScrollContent } from '@shared/components';

type QueryState = Pick<UseQueryResult, 'data' | 'error'> & { refetch: () => unknown };

interface QueryContentProps {
  queries: QueryState[];
  /** Replaces `children`, centered like the error state. */
  emptyState?: ReactElement | false;
  children?: ReactNode;
}

/** Renders `children` once every query has data, and the loading or error state before that. */
export function QueryContent({ queries, emptyState, children }: QueryContentProps): ReactElement {
  const unloadedQueries = queries.filter(query => query.data === undefined);
  if (unloadedQueries.length === 0) {
    return emptyState ? <ScrollContent>{emptyState}</ScrollContent> : <>{children}</>;
  }
  const error = unloadedQueries.find(query => query.error)?.error;
  return (
    <ScrollContent>
      {error ? (
        <ErrorState
          error={error}
          onRetry={() => unloadedQueries.forEach(query => query.refetch())}
        />
      ) : (
        <ListSkeleton hasLabel />
      )}
    </ScrollContent>
  );
}
