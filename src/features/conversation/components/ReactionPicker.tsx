import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Emoji } from '@shared/api';
import { PressableScale, Text } from '@shared/components';

import { REACTION_EMOJIS } from '../services/reactions';

interface ReactionPickerProps {
  selectedEmoji: Emoji | undefined;
  onSelect: (emoji: Emoji) => void;
}

export function ReactionPicker({ selectedEmoji, onSelect }: ReactionPickerProps): ReactElement {
  const { t } = useTranslation('conversation');
  return (
    <View className="flex-row justify-between px-5 py-3">
      {REACTION_EMOJIS.map(emoji => (
        <PressableScale
          key={emoji}
          accessibilityState={{ selected: emoji === selectedEmoji }}
          aria-label={t('reactions.react', { emoji })}
          onPress={() => onSelect(emoji)}
        >
          <View
            className={clsx(
              'size-[50px] items-center justify-center rounded-full border-2',
              emoji === selectedEmoji ? 'border-primary bg-primary-tint' : 'border-fill bg-fill',
            )}
          >
            <Text allowFontScaling={false} style={{ fontSize: 26, lineHeight: 34 }}>
              {emoji}
            </Text>
          </View>
        </PressableScale>
      ))}
    </View>
  );
}
