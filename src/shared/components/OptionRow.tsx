import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

const indicatorIcons: Record<'radio' | 'checkbox', { on: IconName; off: IconName }> = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkmark-circle', off: 'ellipse-outline' },
};

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** A `ListRow` that is one option of a choice. */
export function OptionRow({ role, isSelected, onPress, ...row }: OptionRowProps): ReactElement {
  return (
    <Pressable role={role} aria-checked={isSelected} onPress={onPress} className="active:bg-fill">
      <ListRow
        {...row}
        trailing={
          <Icon
            name={indicatorIcons[role][isSelected ? 'on' : 'off']}
            size={26}
            color={isSelected ? 'primary' : 'outline'}
          />
        }
      />
    </Pressable>
  );
}
