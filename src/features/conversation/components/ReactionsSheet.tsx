import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group, Message, Reaction } from '@shared/api';
import { Avatar, ListRow, Sheet, Text } from '@shared/components';

import { useChatContext } from '../hooks/useChatContext';
import { findUserEmoji } from '../services/reactions';
import { ReactionPicker } from './ReactionPicker';

interface ReactionsSheetProps {
  group: Group;
  /** The sheet is closed while this is undefined. */
  message: Message | undefined;
}

/** Lists who reacted to `message`, and lets the user add or change a reaction. */
export function ReactionsSheet({ group, message }: ReactionsSheetProps): ReactElement {
  const { t } = useTranslation('conversation');
  const { actions, userId } = useChatContext();

  function renderReaction(reaction: Reaction): ReactElement {
    const member = group.members?.find(candidate => candidate.userId === reaction.userId);
    const name = member?.displayName ?? t('reactions.formerMember');
    return (
      <ListRow
        key={reaction.userId}
        title={reaction.userId === userId ? t('you') : name}
        leading={<Avatar id={reaction.userId} name={name} isInactive={!member} />}
        trailing={<Text style={{ fontSize: 24, lineHeight: 32 }}>{reaction.emoji}</Text>}
      />
    );
  }

  return (
    <Sheet isOpen={message !== undefined} onClose={actions.closeSheet} title={t('reactions.title')}>
      {message && (
        <>
          <ReactionPicker
            selectedEmoji={findUserEmoji(message.reactions, userId)}
            onSelect={emoji => {
              actions.closeSheet();
              actions.toggleReaction(message, emoji);
            }}
          />
          <View className="px-1">{message.reactions.map(renderReaction)}</View>
        </>
      )}
    </Sheet>
  );
}
