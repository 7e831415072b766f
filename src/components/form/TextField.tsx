import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStylesHook, useCurrentTheme } from '../../theme/themeContext';
import { Icon, type IconGlyph } from '../Icon';
import { Text } from '../Text';
import { Field, FIELD_PADDING, type FieldProps, useFieldStyles } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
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
  const { colors, isDark } = useCurrentTheme();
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
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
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

const useStyles = createStylesHook(({ colors, sizes, spacing, typography }) => ({
  boxWithControl: { paddingRight: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    color: colors.text,
    // No lineHeight: it misplaces the text of a single-line input on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // The input covers the box's padding, so that a tap there focuses it.
  leadingInput: { marginLeft: -FIELD_PADDING, paddingLeft: FIELD_PADDING },
  multilineInput: {
    minHeight: 2 * sizes.input,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
}));
