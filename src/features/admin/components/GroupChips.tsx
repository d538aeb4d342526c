import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Section } from '@shared/components';

import { useAdminGroups } from '../hooks/adminQueries';
import { toggleItem } from '../services/directory';

interface GroupChipsProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** Chooses the groups of an invited user. Renders nothing while there is no group. */
export function GroupChips({ selectedIds, onChange }: GroupChipsProps): ReactElement | null {
  const { t } = useTranslation('admin');
  const groups = useAdminGroups().data ?? [];
  if (groups.length === 0) return null;
  return (
    <Section title={t('newInvitation.groups')} footer={t('addMembers.historyNote')}>
      <View className="flex-row flex-wrap gap-2">
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            icon="add"
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleItem(selectedIds, id))}
            className="max-w-full"
          />
        ))}
      </View>
    </Section>
  );
}
