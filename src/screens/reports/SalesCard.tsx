import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoney } from '../../domain/money';
import type { ReportPeriod } from '../../domain/reportPeriod';
import { useToday } from '../../hooks/useToday';
import { createStylesHook } from '../../theme/themeContext';
import { getComparisonBadge, type Report } from './report.model';
import { SalesChart } from './SalesChart';
import { useOpenTickets } from './useOpenTickets';

const TITLE = 'Sales before tax';

interface SalesCardProps {
  report: Report;
  onSelectPeriod(period: ReportPeriod): void;
}

export function SalesCard({ report, onSelectPeriod }: SalesCardProps) {
  const styles = useStyles();
  const openTickets = useOpenTickets(report.range);
  const amountText = formatMoney(report.totals.salesCents);
  const badge = getComparisonBadge(report.totals.salesCents, report.comparison, useToday());
  return (
    <Card isPadded>
      <Touchable
        aria-label={`${TITLE}: ${amountText}, ${badge.label}`}
        onPress={() => openTickets(TITLE)}
      >
        <Text variant="caption" color="textMuted">
          {TITLE}
        </Text>
        <Stack direction="row" gap="xs" align="center" style={styles.figure}>
          <Text variant="title">{amountText}</Text>
          <Badge {...badge} />
        </Stack>
      </Touchable>
      <SalesChart
        bars={report.bars}
        onPressBar={({ period, isCurrent, range }) =>
          period && !isCurrent ? onSelectPeriod(period) : openTickets(TITLE, range)
        }
      />
    </Card>
  );
}

const useStyles = createStylesHook(() => ({
  figure: { flexWrap: 'wrap', justifyContent: 'space-between' },
}));
