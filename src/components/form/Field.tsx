import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { createStylesHook } from '../../theme/themeContext';
import { Icon, type IconGlyph } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const FIELD_PADDING = 14;

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** The field's share of the width when several are in one row. */
  flex?: number;
}

/** The label above an input, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  error,
  hint,
  flex,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="xs" flex={flex}>
      {!isLabelHidden && <Text variant="captionStrong">{label}</Text>}
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function FieldError({ message }: { message: string }) {
  const styles = useFieldStyles();
  return (
    <Stack
      role="alert"
      accessible
      aria-live="polite"
      direction="row"
      gap="sm"
      align="center"
      style={styles.error}
    >
      <Icon glyph={CircleAlert} color="error" size={16} />
      <Text variant="caption" color="error" style={styles.text}>
        {message}
      </Text>
    </Stack>
  );
}

interface FieldButtonProps {
  label: string;
  valueText: string | null;
  placeholder: string;
  icon: IconGlyph;
  isInvalid?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function FieldButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: FieldButtonProps) {
  const styles = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${valueText ?? 'not set'}`}
      onPress={() => onPress()}
      style={[styles.box, isInvalid && styles.invalidBox]}
    >
      <Text color={valueText ? 'text' : 'textMuted'} numberOfLines={1} style={styles.text}>
        {valueText ?? placeholder}
      </Text>
      <Icon glyph={icon} color="textMuted" size={18} />
    </Touchable>
  );
}

export const useFieldStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: FIELD_PADDING,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  invalidBox: { borderColor: colors.error },
  error: { paddingTop: 2 },
  text: { flex: 1 },
}));
