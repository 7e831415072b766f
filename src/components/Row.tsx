import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStylesHook, useCurrentTheme } from '../theme/themeContext';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'onLongPress' | 'role' | 'aria-label' | 'aria-checked' | 'accessibilityHint'
> {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Passive content at the trailing edge, inside the pressable area. */
  trailing?: ReactNode;
  /** A control at the trailing edge, outside the pressable area. */
  control?: ReactNode;
  hasChevron?: boolean;
  /** Has the height of a row without `leading`, for a menu with small icons. */
  isCompact?: boolean;
  onPress?(): void;
  /** Content below the subtitle. */
  children?: ReactNode;
}

/** A text without spaces, such as an email address, is truncated instead of broken mid-word. */
function getMaxLineCount(text: string): number {
  if (!text.includes(' ')) return 1;
  return PixelRatio.getFontScale() > 1 ? 3 : 2;
}

export function Row({
  title,
  subtitle,
  leading,
  trailing,
  control,
  hasChevron,
  isCompact,
  onPress,
  children,
  ...touchableProps
}: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="label" numberOfLines={Math.max(2, getMaxLineCount(title))}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={getMaxLineCount(subtitle)}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon glyph={ChevronRight} color="textMuted" size={18} />}
    </>
  );
  const contentStyle = [
    styles.content,
    !isCompact && Boolean(leading || subtitle) && styles.tallContent,
    Boolean(control) && styles.contentBeforeControl,
  ];
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

/** An icon on a tinted square, for the leading edge of a row. */
export function IconTile({ icon, tone = 'primary' }: { icon: IconGlyph; tone?: Tone }) {
  const backgroundColor = useCurrentTheme().colors[`${tone}Tint`];
  return (
    <View style={[useStyles().iconTile, { backgroundColor }]}>
      <Icon glyph={icon} color={tone} />
    </View>
  );
}

const useStyles = createStylesHook(({ radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  tallContent: { minHeight: sizes.row - 2 },
  contentBeforeControl: { paddingRight: spacing.sm },
  text: { flex: 1, gap: 2 },
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
  control: { paddingRight: spacing.md },
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.avatar,
  },
}));
