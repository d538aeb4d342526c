import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-fill-strong';
  return (
    <View className="gap-1.5">
      <Text variant="secondaryMedium" color="textSecondary" className="px-1">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'min-h-14 rounded-input border-2 bg-card px-4 py-2',
          errorMessage ? 'border-danger' : validBorderClass,
        )}
        {...inputProps}
      />
      {errorMessage ? (
        <ErrorText message={errorMessage} />
      ) : (
        hint !== undefined && (
          <Text variant="secondary" color="textSecondary" className="px-1">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
