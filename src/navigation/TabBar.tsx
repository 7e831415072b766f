import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Menu from 'lucide-react-native/icons/menu';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sun from 'lucide-react-native/icons/sun';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';

import { Icon, type IconGlyph } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStylesHook } from '../theme/themeContext';
import { MAX_FONT_SCALES } from '../theme/typography';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconGlyph> = {
  Today: Sun,
  Customers: UsersRound,
  Tickets: ReceiptText,
  Inventory: Package,
  More: Menu,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
              <Icon glyph={TAB_ICONS[name as keyof TabRoutes]} color={color} size={21} />
            </View>
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALES.constrained}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: spacing.sm },
  // Android loses the radius of a view whose background appears later, unless it clips.
  iconFrame: {
    width: 52,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  selectedIconFrame: { backgroundColor: colors.primaryTint },
}));
