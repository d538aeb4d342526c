import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Text } from '@shared/components';

/** An explanation between cards. */
export function Note({ text, className }: { text: string; className?: string }): ReactElement {
  return (
    <Text variant="secondary" color="textSecondary" className={clsx('px-1', className)}>
      {text}
    </Text>
  );
}
