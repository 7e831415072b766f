import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStylesHook } from '../theme/themeContext';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  trailingIcon?: IconGlyph;
  accessibilityLabel?: string;
}

/** The touch target is taller than the visible chip. */
export function Chip({ label, onPress, isSelected, trailingIcon, accessibilityLabel }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  const isToggle = isSelected !== undefined && !trailingIcon;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant={isSelected ? 'captionStrong' : 'caption'} color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

/** One horizontally scrolling line that extends past the gutter to the screen's edges. */
export function ScrollRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollRow}
      contentContainerStyle={styles.scrollRowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Wraps chips onto several lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md + 2,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  selectedChip: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  scrollRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollRowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
