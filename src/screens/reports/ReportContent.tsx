import ChartColumn from 'lucide-react-native/icons/chart-column';

import { Card } from '../../components/Card';
import { MetricCard } from '../../components/MetricCard';
import { IconTile, Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { formatCompactMoney } from '../../domain/money';
import type { ReportPeriod } from '../../domain/reportPeriod';
import { formatInteger } from '../../domain/text';
import { createStylesHook } from '../../theme/themeContext';
import type { Report } from './report.model';
import { CostSection, PaymentSection, RankingSections, StockUseSection } from './ReportSections';
import { SalesCard } from './SalesCard';
import { useOpenTickets } from './useOpenTickets';

interface ReportContentProps {
  report: Report;
  onSelectPeriod(period: ReportPeriod): void;
}

export function ReportContent({ report, onSelectPeriod }: ReportContentProps) {
  const styles = useStyles();
  const openTickets = useOpenTickets(report.range);
  const { profitCents, taxCents, ticketCount } = report.totals;
  return (
    <>
      <SalesCard report={report} onSelectPeriod={onSelectPeriod} />
      <Stack direction="row" gap="sm" style={styles.metrics}>
        <MetricCard
          label="Profit"
          value={formatCompactMoney(profitCents)}
          color={profitCents < 0 ? 'error' : 'success'}
          onPress={() => openTickets('Profit')}
        />
        <MetricCard
          label="Sales tax"
          value={formatCompactMoney(taxCents)}
          onPress={() => openTickets('Sales tax')}
        />
        <MetricCard
          label="Tickets"
          value={formatInteger(ticketCount)}
          onPress={() => openTickets('Completed tickets')}
        />
      </Stack>
      {ticketCount > 0 ? (
        <>
          <RankingSections report={report} />
          <PaymentSection report={report} />
          <CostSection report={report} />
        </>
      ) : (
        <Card>
          <Row
            leading={<IconTile icon={ChartColumn} />}
            title="No sales on these dates"
            subtitle="Complete a ticket, or choose another period."
          />
        </Card>
      )}
      <StockUseSection report={report} />
    </>
  );
}

const useStyles = createStylesHook(() => ({ metrics: { flexWrap: 'wrap' } }));
