import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner, KeyboardAvoidingContainer, Screen } from '@shared/components';
import type { ScreenProps } from '@shared/navigation';

import { Chat } from '../components/Chat';
import { ChatHeader } from '../components/ChatHeader';
import { MissingGroup } from '../components/MissingGroup';
import { useChatGroup } from '../hooks/useChatGroup';

export function GroupChatScreen({ route }: ScreenProps<'GroupChat'>): ReactElement {
  const { groupId } = route.params;
  const group = useChatGroup(groupId);
  const bottomInset = useSafeAreaInsets().bottom;
  const [lastKnownName, setLastKnownName] = useState(group?.name);
  if (group && group.name !== lastKnownName) setLastKnownName(group.name);

  return (
    <KeyboardAvoidingContainer>
      <Screen>
        {group ? (
          <>
            <ChatHeader group={group} />
            <ConnectionBanner />
            <Chat key={groupId} group={group} routeParams={route.params} />
          </>
        ) : (
          <MissingGroup name={lastKnownName} />
        )}
        <View style={{ height: bottomInset }} />
      </Screen>
    </KeyboardAvoidingContainer>
  );
}
