import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField, type TextFieldProps } from './TextField';

/** Keyboard settings for each kind of input. Spread one into a field. */
export const INPUT_KINDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  money: { inputMode: 'decimal', prefix: '$', placeholder: '0.00', selectTextOnFocus: true },
  percent: { inputMode: 'decimal', suffix: '%', placeholder: '0', selectTextOnFocus: true },
} satisfies Record<string, Partial<TextFieldProps>>;

export interface FormFieldBinding<Values extends FieldValues> {
  formControl: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}

interface FormTextFieldProps<Values extends FieldValues>
  extends TextFieldProps, FormFieldBinding<Values> {
  /** Set on the last field. Without it, the return key moves to the next field. */
  onSubmit?(): void;
}

export function FormTextField<Values extends FieldValues>({
  formControl,
  name,
  onSubmit,
  error,
  ...props
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: formControl, name });
  const returnKeyProps: Partial<TextFieldProps> = {
    enterKeyHint: onSubmit ? 'done' : 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => (onSubmit ? onSubmit() : KeyboardController.setFocusTo('next')),
  };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...(props.multiline ? {} : returnKeyProps)}
      {...props}
    />
  );
}
