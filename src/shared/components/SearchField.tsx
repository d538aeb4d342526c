import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-[24px] bg-card pl-4">
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 py-2"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('actions.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
