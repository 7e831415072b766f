import { Avatar } from '../../components/Avatar';
import { ProductImage } from '../../components/ProductImage';
import { Row, type RowProps } from '../../components/Row';
import { Text } from '../../components/Text';
import type { DateRange } from '../../domain/dateRange';
import { formatMoney } from '../../domain/money';
import { formatProductName } from '../../domain/productText';
import { formatCount, formatInteger, joinDetails } from '../../domain/text';
import type { BestSeller, TopCustomer } from '../../storage/reportRepository';
import { useOpenReportTickets } from './useOpenReportTickets';

export function FigureRow({ amountCents, ...rowProps }: RowProps & { amountCents: number }) {
  return <Row {...rowProps} trailing={<Text variant="amount">{formatMoney(amountCents)}</Text>} />;
}

export function BestSellerRow({ entry, range }: { entry: BestSeller; range: DateRange }) {
  const openTickets = useOpenReportTickets(range);
  return (
    <FigureRow
      leading={<ProductImage product={entry.product} />}
      title={entry.name}
      subtitle={joinDetails(entry.shade, `${formatInteger(entry.quantity)} sold`)}
      amountCents={entry.amountCents}
      onPress={() => openTickets(formatProductName(entry), { sku: entry.sku })}
    />
  );
}

export function TopCustomerRow({ entry, range }: { entry: TopCustomer; range: DateRange }) {
  const openTickets = useOpenReportTickets(range);
  return (
    <FigureRow
      leading={<Avatar name={entry.name} />}
      title={entry.name}
      subtitle={formatCount(entry.ticketCount, 'ticket')}
      amountCents={entry.salesCents}
      onPress={() => openTickets(entry.name, { customerId: entry.customerId })}
    />
  );
}
