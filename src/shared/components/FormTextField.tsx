import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'errorMessage' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Rewrites the text as it is typed. */
  formatText?: (text: string) => string;
}

/** A `TextField` bound to one react-hook-form field, whose error message is already translated. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText = text => text,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={registerInput}
      value={value}
      onChangeText={text => onChange(formatText(text))}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
