import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/themeContext';
import { Icon, type IconGlyph } from '../Icon';
import { Text } from '../Text';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { Field, FIELD_PADDING, type FieldProps, useFieldStyles } from './Field';

export interface TextFieldProps extends FieldProps, Omit<BaseInputProps, 'style'> {
  icon?: IconGlyph;
  prefix?: string;
  suffix?: string;
  /** A button at the trailing edge. */
  control?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  flex,
  icon,
  prefix,
  suffix,
  control,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} hint={hint} flex={flex}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
          Boolean(control) && styles.boxWithControl,
        ]}
      >
        {icon && <Icon glyph={icon} size={18} />}
        {prefix ? <Text color="textMuted">{prefix}</Text> : null}
        <BaseInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !icon && !prefix && styles.leadingInput,
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {suffix ? <Text color="textMuted">{suffix}</Text> : null}
        {control}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  boxWithControl: { paddingRight: 2 },
  input: { minHeight: sizes.input - 2 },
  // The input covers the box's padding, so that a tap there focuses it.
  leadingInput: { marginLeft: -FIELD_PADDING, paddingLeft: FIELD_PADDING },
  multilineInput: {
    minHeight: 2 * sizes.input,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
}));
