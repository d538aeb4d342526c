import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '@shared/api';
import {
  Card,
  CardList,
  ConnectionBanner,
  ListSkeleton,
  PersonRow,
  Screen,
  ScreenHeader,
  Section,
  Text,
} from '@shared/components';
import { type ScreenProps, useCloseScreen } from '@shared/navigation';
import { useConnectionProblem } from '@shared/realtime';
import { useGroup } from '@shared/sync';
import { sortPeople } from '@shared/utils/sortPeople';

import { GroupOverview } from '../components/GroupOverview';
import { LeaveGroupCard } from '../components/LeaveGroupCard';

function UnloadedMembers({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('groupInfo');
  const connectionProblem = useConnectionProblem();
  return (
    <View className="pb-5">
      <Section title={title}>
        {connectionProblem ? (
          <Card className="p-4">
            <Text color="textSecondary">{t('membersUnavailable')}</Text>
          </Card>
        ) : (
          <ListSkeleton rowCount={3} />
        )}
      </Section>
    </View>
  );
}

function GroupInfo({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation('groupInfo');
  const { members } = group;
  const currentUserId = group.membership.userId;
  const title = t('members', { count: group.memberCount });
  const rows = useMemo(
    () =>
      sortPeople(members ?? [], member => member.userId === currentUserId).map(member => ({
        key: member.userId,
        content: <PersonRow userId={member.userId} person={member} />,
      })),
    [members, currentUserId],
  );
  return (
    <CardList
      header={<GroupOverview group={group} />}
      sections={[{ key: 'members', title, rows }]}
      emptyState={<UnloadedMembers title={title} />}
      footer={<LeaveGroupCard group={group} />}
    />
  );
}

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>): ReactElement {
  const { t } = useTranslation('groupInfo');
  const group = useGroup(route.params.groupId);
  useCloseScreen(group === undefined);
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ConnectionBanner className="mb-3" />
      {group && <GroupInfo group={group} />}
    </Screen>
  );
}
