import { t } from 'i18next';
import { Component, type ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@shared/components';

/** Replaces a tree that failed to render with a way to mount it again. Stored data is untouched. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="alert-circle"
          tone="warning"
          title={t('crash.title')}
          message={t('crash.message')}
          action={
            <Button label={t('actions.retry')} onPress={() => this.setState({ hasError: false })} />
          }
        />
      </Screen>
    );
  }
}
