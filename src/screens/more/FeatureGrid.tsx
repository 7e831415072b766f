import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';

import { Bubble } from '../../components/Bubble';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ARTWORK_COLORS, PASTEL_COLORS } from '../../theme/colors';
import { SIZES } from '../../theme/theme';
import { createStylesHook } from '../../theme/themeContext';

const FEATURES = [
  {
    routeName: 'Catalog',
    title: 'Catalog',
    caption: 'Shades and prices',
    icon: BookOpen,
    color: PASTEL_COLORS.pink,
  },
  {
    routeName: 'Reports',
    title: 'Reports',
    caption: 'Sales and profit',
    icon: ChartColumn,
    color: PASTEL_COLORS.mint,
  },
  {
    routeName: 'ReminderList',
    title: 'Reminders',
    caption: 'Your follow-ups',
    icon: CalendarClock,
    color: PASTEL_COLORS.butter,
  },
  {
    routeName: 'MessageList',
    title: 'Group messages',
    caption: 'Email and text',
    icon: Send,
    color: PASTEL_COLORS.lilac,
  },
] as const;

/** Opens the features that have no tab of their own. */
export function FeatureGrid() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {FEATURES.map(({ routeName, title, caption, icon: Glyph, color }) => (
        <Card key={routeName} style={styles.card}>
          <Touchable
            aria-label={title}
            accessibilityHint={caption}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tile}
          >
            <Bubble size={SIZES.touchTarget} color={color} style={styles.bubble}>
              <Glyph aria-hidden color={ARTWORK_COLORS.plum} size={20} />
            </Bubble>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          </Touchable>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Two cards fit a row.
  card: { flexBasis: '40%', flexGrow: 1 },
  tile: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs },
  bubble: { marginBottom: spacing.sm },
}));
