import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { StackHeader } from '../../../components/Headers';
import { QueryScreen } from '../../../components/QueryScreen';
import { IconTile, Row } from '../../../components/Row';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { formatMoney } from '../../../domain/money';
import { formatCount } from '../../../domain/text';
import { calculateBalanceDueCents } from '../../../domain/ticketBalance';
import { countItems } from '../../../domain/ticketDraft';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { getInvoice, type InvoiceDetails } from '../../../storage/invoiceRepository';
import { canSendForDelivery } from '../../delivery/delivery.model';
import { DeliveryStatusCard } from '../../delivery/DeliveryStatusCard';
import { SendForDeliveryRow } from '../../delivery/SendForDeliveryRow';
import { EmailInvoiceRow, PreviewInvoiceRow } from '../../invoices/InvoiceRows';
import { TicketBadges } from '../TicketBadges';
import { AmountRow, TotalsCard } from '../TotalsCard';
import { BuyerCard } from './BuyerCard';
import { PaymentSection } from './PaymentSection';
import { PaymentSheet } from './PaymentSheet';
import { SaleLineRow } from './SaleLineRow';
import { TicketBanners } from './TicketBanners';
import { formatTicketDate } from './ticketDetail.model';
import { useCopyTicket } from './useCopyTicket';
import { useVoidTicket } from './useVoidTicket';

export function TicketDetailScreen({ navigation, route }: StackScreenProps<'TicketDetail'>) {
  const query = useLocalQuery(getInvoice, route.params.ticketId);
  const ticket = query.data?.ticket;
  useEffect(() => {
    if (ticket?.status !== 'draft' || !navigation.isFocused()) return;
    navigation.replace('TicketEditor', { ticketId: ticket.id, customerId: ticket.customerId });
  }, [navigation, ticket]);

  return (
    <QueryScreen title="Ticket" query={query}>
      {(details) => <TicketDetail details={details} />}
    </QueryScreen>
  );
}

function TicketDetail({ details }: { details: InvoiceDetails }) {
  const { ticket, customer, productsBySku, payments, paidCents } = details;
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(false);
  const openCopy = useCopyTicket(ticket.id);
  const confirmVoid = useVoidTicket(ticket, paidCents);
  const balanceDueCents = calculateBalanceDueCents(ticket, paidCents);

  return (
    <Screen
      header={
        <StackHeader title={ticket.number} subtitle={formatTicketDate(ticket.saleDate)}>
          <TicketBadges ticket={ticket} paidCents={paidCents} />
        </StackHeader>
      }
      footer={
        balanceDueCents > 0 && (
          <Button
            label={`Record payment · ${formatMoney(balanceDueCents)}`}
            onPress={() => setIsPaymentSheetOpen(true)}
          />
        )
      }
    >
      <ScrollContent>
        <TicketBanners ticket={ticket} paidCents={paidCents} />
        <DeliveryStatusCard ticket={ticket} />
        <BuyerCard ticket={ticket} customer={customer} />
        <SectionTitle title={formatCount(countItems(ticket), 'item')} />
        <RowGroup>
          {ticket.lines.map((line) => (
            <SaleLineRow
              key={line.id}
              ticket={ticket}
              line={line}
              product={productsBySku[line.sku]}
            />
          ))}
        </RowGroup>
        <TotalsCard ticket={ticket}>
          <AmountRow label="Total" amount={formatMoney(ticket.totalCents)} isEmphasized />
          <AmountRow label="Paid" amount={formatMoney(paidCents)} />
          {balanceDueCents > 0 && (
            <AmountRow label="Balance" amount={formatMoney(balanceDueCents)} isEmphasized />
          )}
        </TotalsCard>
        {payments.length > 0 && <PaymentSection payments={payments} />}
        <RowGroup>
          {customer && <EmailInvoiceRow invoice={details} />}
          <PreviewInvoiceRow ticketId={ticket.id} title="Preview or share invoice" />
          {customer && canSendForDelivery(ticket) && <SendForDeliveryRow ticketId={ticket.id} />}
          {customer && (
            <Row
              leading={<IconTile icon={Copy} />}
              title="Copy to a new ticket"
              subtitle="Same products and prices"
              hasChevron
              onPress={openCopy}
            />
          )}
        </RowGroup>
        {ticket.status === 'completed' && (
          <Button label="Void ticket" icon={Ban} variant="danger" onPress={confirmVoid} />
        )}
      </ScrollContent>
      {isPaymentSheetOpen && (
        <PaymentSheet
          ticket={ticket}
          balanceDueCents={balanceDueCents}
          onClose={() => setIsPaymentSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
