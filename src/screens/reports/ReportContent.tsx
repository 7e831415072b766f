import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MessageView } from '../../components/MessageView';
import { type Metric, MetricRow } from '../../components/MetricRow';
import { IconTile, Row } from '../../components/Row';
import { formatCompactMoney } from '../../domain/money';
import type { ReportPeriod } from '../../domain/reportPeriod';
import { formatInteger } from '../../domain/text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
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
  const openTickets = useOpenReportTickets(report.range);
  const isNarrow = useIsNarrow();
  const { profitCents, taxCents, ticketCount } = report.totals;
  if (isReportEmpty(report)) return <EmptyReportView />;

  const moneyMetrics: Metric[] = [
    {
      label: 'Profit',
      value: formatCompactMoney(profitCents),
      color: profitCents < 0 ? 'error' : 'success',
      onPress: () => openTickets('Profit'),
    },
    {
      label: 'Sales tax',
      value: formatCompactMoney(taxCents),
      onPress: () => openTickets('Sales tax'),
    },
  ];
  const ticketMetric = {
    label: 'Tickets',
    value: formatInteger(ticketCount),
    onPress: () => openTickets('Completed tickets'),
  };
  return (
    <>
      <SalesCard report={report} onSelectPeriod={onSelectPeriod} />
      <MetricRow metrics={isNarrow ? moneyMetrics : [...moneyMetrics, ticketMetric]} />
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
