import {
  type ComponentRef,
  createContext,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, useCurrentTheme } from '../../theme/themeContext';
import { MAX_FONT_SCALES } from '../../theme/typography';

/** While it is false, an input with `autoFocus` defers its focus. */
export const CanFocusContext = createContext(true);

type InputInstance = ComponentRef<typeof TextInput>;

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<InputInstance>;
}

/** A borderless `TextInput` in the theme's font and colors. Its parent draws the box. */
export function BaseInput({ ref, autoFocus, style, ...props }: BaseInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useCurrentTheme();
  const inputRef = useRef<InputInstance>(null);
  useImperativeHandle(ref, () => inputRef.current as InputInstance, []);
  const canFocus = use(CanFocusContext);
  const [isFocusDeferred] = useState(autoFocus && !canFocus);
  useEffect(() => {
    if (isFocusDeferred && canFocus) inputRef.current?.focus();
  }, [isFocusDeferred, canFocus]);

  return (
    <TextInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDeferred}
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
