import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ConnectionBanner,
  IconButton,
  Screen,
  SegmentedControl,
  TabHeader,
} from '@shared/components';
import { useAppNavigation } from '@shared/navigation';

import { DevicesPanel } from '../components/DevicesPanel';
import { GroupsPanel } from '../components/GroupsPanel';
import { MembersPanel } from '../components/MembersPanel';
import { useHasUnusualDevices } from '../hooks/adminQueries';

type Panel = 'members' | 'groups' | 'devices';

export function AdminScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const hasUnusualDevices = useHasUnusualDevices();
  const [panel, setPanel] = useState<Panel>('members');

  const actions = (
    <View className="shrink flex-row items-center gap-2">
      {panel === 'members' && (
        <Button
          isInHeader
          icon="person-add"
          label={t('members.invite')}
          onPress={() => navigation.navigate('NewInvitation')}
          className="shrink"
        />
      )}
      {panel === 'groups' && (
        <Button
          isInHeader
          icon="add"
          label={t('groups.new')}
          onPress={() => navigation.navigate('NewGroup')}
          className="shrink"
        />
      )}
      <IconButton
        variant="filled"
        icon="time-outline"
        label={t('audit.title')}
        onPress={() => navigation.navigate('AuditLog')}
      />
    </View>
  );

  return (
    <Screen>
      <TabHeader title={t('title')} trailing={actions} />
      <ConnectionBanner className="mb-3" />
      <View className="px-5 pb-4">
        <SegmentedControl
          label={t('panels.label')}
          value={panel}
          onChange={setPanel}
          segments={[
            { value: 'members', label: t('panels.members') },
            { value: 'groups', label: t('panels.groups') },
            { value: 'devices', label: t('panels.devices'), hasDot: hasUnusualDevices },
          ]}
        />
      </View>
      {panel === 'members' && <MembersPanel />}
      {panel === 'groups' && <GroupsPanel />}
      {panel === 'devices' && <DevicesPanel />}
    </Screen>
  );
}
