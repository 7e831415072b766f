import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MessageView } from '../../components/MessageView';
import { MetricCard } from '../../components/MetricCard';
import { IconTile, Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { formatCompactMoney } from '../../domain/money';
import type { ReportPeriod } from '../../domain/reportPeriod';
import { formatInteger } from '../../domain/text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { createStylesHook } from '../../theme/themeContext';
import { useStartTicket } from '../tickets/useStartTicket';
import { isReportEmpty, type Report } from './report.model';
import { CostSection, PaymentSection, RankingSections, StockUseSection } from './ReportSections';
import { SalesCard } from './SalesCard';
import { useOpenReportTickets } from './useOpenReportTickets';

interface ReportContentProps {
  report: Report;
  onSelectPeriod(period: ReportPeriod): void;
}

export function ReportContent({ report, onSelectPeriod }: ReportContentProps) {
  const styles = useStyles();
  const openTickets = useOpenReportTickets(report.range);
  const isNarrow = useIsNarrow();
  const { profitCents, taxCents, ticketCount } = report.totals;
  if (isReportEmpty(report)) return <EmptyReportView />;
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
        {!isNarrow && (
          <MetricCard
            label="Tickets"
            value={formatInteger(ticketCount)}
            onPress={() => openTickets('Completed tickets')}
          />
        )}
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

function EmptyReportView() {
  const startTicket = useStartTicket();
  return (
    <MessageView
      icon={ChartColumn}
      title="No sales on these dates"
      message="Your sales, profit and best sellers show here when you complete a ticket."
    >
      <Button label="New ticket" icon={Plus} variant="tonal" onPress={startTicket} />
    </MessageView>
  );
}

const useStyles = createStylesHook(() => ({ metrics: { flexWrap: 'wrap' } }));
