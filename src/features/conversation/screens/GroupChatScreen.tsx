import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner, Screen } from '@shared/components';
import type { ScreenProps } from '@shared/navigation';
import { useGroup } from '@shared/sync';

import { Chat } from '../components/Chat';
import { ChatHeader } from '../components/ChatHeader';
import { MissingGroup } from '../components/MissingGroup';

export function GroupChatScreen({ route }: ScreenProps<'GroupChat'>): ReactElement {
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const bottomInset = useSafeAreaInsets().bottom;
  const [lastKnownName, setLastKnownName] = useState(group?.name);
  if (group && group.name !== lastKnownName) setLastKnownName(group.name);

  return (
    // The keyboard covers the bottom inset, so the offset removes that padding while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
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
    </KeyboardAvoidingView>
  );
}
