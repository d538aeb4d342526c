import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Message } from '@shared/api';
import { Text } from '@shared/components';

import { useChatContext, useReactions } from '../hooks/useChatContext';
import { countReactions, findUserEmoji } from '../services/reactions';
import { translateRowText as t } from '../services/translateRowText';

interface ReactionChipsProps {
  message: Message;
  rowKey: string;
}

/** The count of each emoji under a bubble. A press shows who reacted. */
export function ReactionChips({ message, rowKey }: ReactionChipsProps): ReactElement | null {
  const { actions, userId } = useChatContext();
  const reactions = useReactions(message);
  if (reactions.length === 0) return null;

  const ownEmoji = findUserEmoji(reactions, userId);
  const counts = countReactions(reactions);
  const summary = counts.map(({ emoji, count }) => `${emoji} ${count}`).join(', ');
  return (
    <Pressable
      role="button"
      aria-label={t('reactions.summary', { counts: summary })}
      onPress={() => actions.openSheet('reactions', rowKey)}
      className="-my-1 min-h-11 max-w-full flex-row flex-wrap items-center gap-1 px-1 py-2 active:opacity-60"
    >
      {counts.map(({ emoji, count }) => (
        <View
          key={emoji}
          className={clsx(
            'min-h-7 flex-row items-center gap-1 rounded-full border px-2',
            emoji === ownEmoji
              ? 'border-primary bg-primary-tint'
              : 'border-bubble-other bg-bubble-other',
          )}
        >
          <Text variant="secondary">{emoji}</Text>
          <Text variant="captionStrong" color={emoji === ownEmoji ? 'primary' : 'text'}>
            {count}
          </Text>
        </View>
      ))}
    </Pressable>
  );
}
