import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoney } from '../../domain/money';
import type { ReportPeriod } from '../../domain/reportPeriod';
import { formatCount } from '../../domain/text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useToday } from '../../hooks/useToday';
import { createStylesHook } from '../../theme/themeContext';
import { getComparisonBadge, type Report } from './report.model';
import { SalesChart } from './SalesChart';
import { useOpenReportTickets } from './useOpenReportTickets';

const TITLE = 'Sales before tax';

interface SalesCardProps {
  report: Report;
  onSelectPeriod(period: ReportPeriod): void;
}

export function SalesCard({ report, onSelectPeriod }: SalesCardProps) {
  const styles = useStyles();
  const openTickets = useOpenReportTickets(report.range);
  const isNarrow = useIsNarrow();
  const { salesCents, ticketCount } = report.totals;
  const amountText = formatMoney(salesCents);
  const badge = getComparisonBadge(salesCents, report.comparison, useToday());
  // A narrow screen has no room for the metric card with this count.
  const ticketCountText = isNarrow && formatCount(ticketCount, 'ticket');
  return (
    <Card isPadded>
      <Touchable
        aria-label={[`${TITLE}: ${amountText}`, badge?.label, ticketCountText]
          .filter(Boolean)
          .join(', ')}
        onPress={() => openTickets(TITLE)}
      >
        <Stack direction="row" gap="xs" align="center" style={styles.line}>
          <Text variant="caption" color="textMuted">
            {TITLE}
          </Text>
          {badge && <Badge {...badge} />}
        </Stack>
        <Stack direction="row" gap="xs" align="baseline" style={styles.line}>
          <Text variant="title">{amountText}</Text>
          {ticketCountText && (
            <Text variant="caption" color="textMuted">
              {ticketCountText}
            </Text>
          )}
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
  line: { minHeight: 20, flexWrap: 'wrap', justifyContent: 'space-between' },
}));
