import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AdminGroup, User } from '@shared/api';
import { ActionRow, Avatar, Card, ListRow, Section, Sheet } from '@shared/components';

import { putGroupMember } from '../services/adminService';
import { hasMember } from '../services/groupChanges';
import { type ConfirmableRequest, ConfirmRequestSheet } from './ConfirmRequestSheet';
import { GroupRow } from './GroupRow';
import { Note } from './Note';

/** The groups of `user`, and the action that adds them to another of `groups`. */
export function UserGroups({ user, groups }: { user: User; groups: AdminGroup[] }): ReactElement {
  const { t } = useTranslation('admin');
  const [isChoosing, setIsChoosing] = useState(false);
  const [request, setRequest] = useState<ConfirmableRequest | null>(null);
  const joinedGroups = groups.filter(group => hasMember(group, user.id));
  const otherGroups = groups.filter(group => !joinedGroups.includes(group));
  const canAdd = user.status !== 'deactivated' && otherGroups.length > 0;

  function confirmAddition(group: AdminGroup): void {
    const names = { name: user.displayName, group: group.name };
    setIsChoosing(false);
    setRequest({
      title: t('user.addToGroup.title', names),
      message: t('addMembers.historyNote'),
      confirmLabel: t('addMembers.submit'),
      successMessage: t('user.addToGroup.done', names),
      variant: 'primary',
      send: api => putGroupMember(api, group.id, user.id),
    });
  }

  return (
    <Section title={t('user.groups')}>
      <Card>
        {joinedGroups.length === 0 && !canAdd && (
          <Note text={t('user.noGroups')} className="mx-3 py-4" />
        )}
        {joinedGroups.map(group => (
          <GroupRow key={group.id} group={group} />
        ))}
        {canAdd && (
          <ActionRow
            icon="add"
            title={t('user.addToGroup.action')}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Card>
      <Sheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('user.addToGroup.action')}
      >
        <View className="px-1">
          {otherGroups.map(group => (
            <ListRow
              key={group.id}
              title={group.name}
              leading={<Avatar kind="group" id={group.id} name={group.name} />}
              onPress={() => confirmAddition(group)}
            />
          ))}
        </View>
      </Sheet>
      <ConfirmRequestSheet request={request} onClose={() => setRequest(null)} />
    </Section>
  );
}
