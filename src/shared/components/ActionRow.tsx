import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: 'primary' | 'danger';
  onPress: () => void;
}

/** A `ListRow` that performs an action, with its title in the action's tone. */
export function ActionRow({ icon, tone = 'primary', ...row }: ActionRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      titleColor={tone}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={null}
    />
  );
}
