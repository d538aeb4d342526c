import { clsx } from 'clsx';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@shared/components';
import { useTheme } from '@shared/theme';

import { CODE_LENGTH } from '../services/signInCode';

const SHAKE_OFFSETS = [-10, 8, -5, 0];
/** The library's default, `cellCount`, would truncate a pasted "042 917" or a whole message. */
const MAX_PASTE_LENGTH = 1000;

interface CodeCellsProps {
  code: string;
  onChangeText: (text: string) => void;
  /** The cells shake each time this increases. */
  wrongCodeCount: number;
}

export function CodeCells({ code, onChangeText, wrongCodeCount }: CodeCellsProps): ReactElement {
  const { t } = useTranslation('auth');
  const { scheme } = useTheme();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (wrongCodeCount === 0) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map(value => withTiming(value, { duration: 60 }))));
  }, [offset, wrongCodeCount]);

  return (
    <Animated.View style={shakeStyle}>
      <CodeField
        autoFocus
        aria-label={t('code.label')}
        value={code}
        onChangeText={onChangeText}
        cellCount={CODE_LENGTH}
        maxLength={MAX_PASTE_LENGTH}
        // Android offers no Paste menu while the caret is hidden.
        caretHidden={code !== ''}
        inputMode="numeric"
        textContentType="oneTimeCode"
        keyboardAppearance={scheme}
        rootStyle={{ gap: 8 }}
        textInputStyle={{ color: 'transparent' }}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            className={clsx(
              'min-h-[62px] flex-1 items-center justify-center rounded-input border-2 bg-card',
              isFocused ? 'border-primary' : 'border-fill-strong',
            )}
          >
            {isFocused ? (
              <View className="h-6 w-0.5 rounded-full bg-primary" />
            ) : (
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {symbol}
              </Text>
            )}
          </View>
        )}
      />
    </Animated.View>
  );
}
