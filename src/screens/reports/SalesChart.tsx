import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoney } from '../../domain/money';
import { formatReportRange } from '../../domain/reportPeriod';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useToday } from '../../hooks/useToday';
import { createStylesHook } from '../../theme/themeContext';
import { formatBarAmount, type SalesBar } from './report.model';

const MAX_BAR_HEIGHTS = { narrow: 84, regular: 112 };
const MIN_BAR_HEIGHT = 4;

interface SalesChartProps {
  bars: SalesBar[];
  onPressBar(bar: SalesBar): void;
}

export function SalesChart({ bars, onPressBar }: SalesChartProps) {
  const styles = useStyles();
  const today = useToday();
  const maxBarHeight = MAX_BAR_HEIGHTS[useIsNarrow() ? 'narrow' : 'regular'];
  const maxSalesCents = Math.max(1, ...bars.map((bar) => bar.salesCents));
  return (
    <View style={styles.chart}>
      {bars.map((bar) => {
        const height = Math.max(MIN_BAR_HEIGHT, (maxBarHeight * bar.salesCents) / maxSalesCents);
        const isSelected = bar.isCurrent && bar.period !== undefined;
        return (
          <Touchable
            key={bar.range.startDate}
            aria-label={`${formatReportRange(bar.range, today, 'MMMM')}: ${formatMoney(bar.salesCents)}`}
            onPress={() => onPressBar(bar)}
            style={styles.column}
          >
            {bar.salesCents > 0 && (
              <Text
                variant="badge"
                color={isSelected ? 'primary' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatBarAmount(bar.salesCents)}
              </Text>
            )}
            <View style={[styles.bar, bar.isCurrent && styles.currentBar, { height }]} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textMuted'}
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

const useStyles = createStylesHook(({ colors, sizes, spacing }) => ({
  // The negative margin keeps six columns 44 dp wide on a 320 dp screen.
  chart: { flexDirection: 'row', marginHorizontal: -spacing.sm, marginTop: spacing.xs },
  column: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs / 2,
  },
  bar: { width: spacing.xxl, borderRadius: spacing.sm, backgroundColor: colors.primaryTint },
  currentBar: { backgroundColor: colors.primary },
}));
