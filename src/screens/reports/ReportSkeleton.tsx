import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStylesHook } from '../../theme/themeContext';

const SALES_CARD_HEIGHT = 250;

export function ReportSkeleton() {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Stack role="progressbar" aria-label="Loading">
      <Card style={styles.salesCard} />
      <Stack direction="row" gap="sm">
        <Card style={styles.metricCard} />
        <Card style={styles.metricCard} />
        {!isNarrow && <Card style={styles.metricCard} />}
      </Stack>
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors, sizes }) => ({
  salesCard: { height: SALES_CARD_HEIGHT, backgroundColor: colors.surfaceMuted },
  metricCard: { flex: 1, height: sizes.row, backgroundColor: colors.surfaceMuted },
}));
