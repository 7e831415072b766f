import type { ComponentRef, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, useCurrentTheme } from '../../theme/themeContext';
import { MAX_FONT_SCALES } from '../../theme/typography';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A borderless `TextInput` in the theme's font and colors. Its parent draws the box. */
export function BaseInput({ style, ...props }: BaseInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useCurrentTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      // iOS lightens `selectionColor` behind the text; Android paints it opaque.
      selectionColor={Platform.OS === 'android' ? colors.textSelection : colors.primary}
      selectionHandleColor={colors.primary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALES.regular}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, sizes, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    // No lineHeight: it misaligns the text of a single-line input on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
