import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { StackHeader } from '../../../components/Headers';
import { ProductImage } from '../../../components/ProductImage';
import { QueryScreen } from '../../../components/QueryScreen';
import { Row } from '../../../components/Row';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { formatLocalDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatCount, joinDetails } from '../../../domain/text';
import { countItems } from '../../../domain/ticketDraft';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { getTicketDetails, type TicketDetails } from '../../../storage/ticketRepository';
import { getStatusBadge } from '../ticket.model';
import { AmountRow, TotalsCard } from '../TotalsCard';

export function TicketDetailScreen({ route }: StackScreenProps<'TicketDetail'>) {
  return (
    <QueryScreen title="Ticket" query={useLocalQuery(getTicketDetails, route.params.ticketId)}>
      {(details) => <TicketDetail {...details} />}
    </QueryScreen>
  );
}

function TicketDetail({ ticket, productsBySku, paidCents }: TicketDetails) {
  return (
    <Screen
      header={
        <StackHeader
          title={ticket.customerName}
          subtitle={joinDetails(ticket.number, formatLocalDate(ticket.saleDate, 'MMM d, yyyy'))}
        >
          <Badge {...getStatusBadge(ticket, paidCents)} />
        </StackHeader>
      }
    >
      <ScrollContent>
        <SectionTitle title={formatCount(countItems(ticket), 'item')} />
        <RowGroup>
          {ticket.lines.map((line) => (
            <Row
              key={line.id}
              leading={<ProductImage product={productsBySku[line.sku]} />}
              title={line.name}
              subtitle={joinDetails(
                line.shade,
                `${line.quantity} × ${formatMoney(line.unitPriceCents)}`,
              )}
              trailing={
                <Text variant="amount">{formatMoney(line.quantity * line.unitPriceCents)}</Text>
              }
            />
          ))}
        </RowGroup>
        <TotalsCard ticket={ticket}>
          <AmountRow label="Total" amount={formatMoney(ticket.totalCents)} isEmphasized />
          <AmountRow label="Paid" amount={formatMoney(paidCents)} />
        </TotalsCard>
      </ScrollContent>
    </Screen>
  );
}
