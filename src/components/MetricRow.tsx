import { View } from 'react-native';

import { useIsNarrow } from '../hooks/useIsNarrow';
import type { ColorName } from '../theme/colors';
import { createStylesHook } from '../theme/themeContext';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Longer values use smaller type, so that three cards fit the screen's width. */
const MAX_FIGURE_LENGTHS = { narrow: 6, regular: 7 };

export interface Metric {
  value: string;
  label: string;
  color?: ColorName;
  onPress?(): void;
}

/** A row of cards whose figures share one size. */
export function MetricRow({ metrics }: { metrics: Metric[] }) {
  const styles = useStyles();
  const maxFigureLength = MAX_FIGURE_LENGTHS[useIsNarrow() ? 'narrow' : 'regular'];
  const hasLongValue = metrics.some(({ value }) => value.length > maxFigureLength);
  return (
    <Stack direction="row" gap="sm" style={styles.row}>
      {metrics.map((metric) => (
        <MetricCard key={metric.label} {...metric} isCompact={hasLongValue} />
      ))}
    </Stack>
  );
}

function MetricCard({ value, label, color, onPress, isCompact }: Metric & { isCompact: boolean }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const contentStyle = [styles.content, isNarrow && styles.narrowContent];
  const content = (
    <>
      <Text
        variant={isCompact ? 'amount' : 'figure'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </>
  );
  return (
    <Card style={styles.card}>
      {onPress ? (
        <Touchable aria-label={`${label}: ${value}`} onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing, typography }) => ({
  row: { flexWrap: 'wrap' },
  // Cards share the width equally unless a long value needs more.
  card: { flexGrow: 1, flexShrink: 1, minWidth: '28%' },
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  narrowContent: { paddingLeft: spacing.sm + 2, paddingRight: spacing.xs },
  value: { lineHeight: typography.figure.lineHeight },
}));
