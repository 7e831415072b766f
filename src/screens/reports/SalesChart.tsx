import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoney } from '../../domain/money';
import { formatReportRange } from '../../domain/reportPeriod';
import { useToday } from '../../hooks/useToday';
import { createStylesHook } from '../../theme/themeContext';
import type { SalesBar } from './report.model';

const MAX_BAR_HEIGHT = 124;
const MIN_BAR_HEIGHT = 4;

interface SalesChartProps {
  bars: SalesBar[];
  onPressBar(bar: SalesBar): void;
}

export function SalesChart({ bars, onPressBar }: SalesChartProps) {
  const styles = useStyles();
  const today = useToday();
  const maxSalesCents = Math.max(1, ...bars.map((bar) => bar.salesCents));
  return (
    <View style={styles.chart}>
      {bars.map((bar) => {
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * bar.salesCents) / maxSalesCents);
        return (
          <Touchable
            key={bar.range.startDate}
            aria-label={`${formatReportRange(bar.range, today, 'MMMM')}: ${formatMoney(bar.salesCents)}`}
            onPress={() => onPressBar(bar)}
            style={styles.column}
          >
            <View style={styles.track}>
              <View style={[styles.bar, bar.isCurrent && styles.currentBar, { height }]} />
            </View>
            <Text
              variant={bar.isCurrent && bar.period ? 'captionStrong' : 'caption'}
              color={bar.isCurrent && bar.period ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {bar.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  // The negative margin keeps six columns 44 dp wide on a 320 dp screen.
  chart: { flexDirection: 'row', marginHorizontal: -spacing.sm, marginTop: spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  track: { width: spacing.xxl, height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.primaryTint },
  currentBar: { backgroundColor: colors.primary },
}));
