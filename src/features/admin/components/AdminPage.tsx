import type { ReactElement, ReactNode } from 'react';

import { ConnectionBanner, Screen, ScreenHeader } from '@shared/components';

interface AdminPageProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed administration screen. */
export function AdminPage({ title, action, children }: AdminPageProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} trailing={action} />
      <ConnectionBanner className="mb-3" />
      {children}
    </Screen>
  );
}
