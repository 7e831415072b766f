import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useEffect, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { StackHeader } from '../../../components/Headers';
import { QueryScreen } from '../../../components/QueryScreen';
import { IconTile, Row } from '../../../components/Row';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { formatLocalDate, toLocalDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatCount } from '../../../domain/text';
import { calculateBalanceDueCents, calculateRefundDueCents } from '../../../domain/ticketBalance';
import { countItems } from '../../../domain/ticketDraft';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { getTicketDetails, type TicketDetails } from '../../../storage/ticketRepository';
import { canSendForDelivery } from '../../delivery/delivery.model';
import { DeliveryStatusCard } from '../../delivery/DeliveryStatusCard';
import { SendForDeliveryRow } from '../../delivery/SendForDeliveryRow';
import { EmailInvoiceRow, PreviewInvoiceRow } from '../../invoices/InvoiceRows';
import { getCustomerFirstName } from '../ticket.model';
import { TicketBadges } from '../TicketBadges';
import { AmountRow, TotalsCard } from '../TotalsCard';
import { CustomerCard } from './CustomerCard';
import { PaymentSection } from './PaymentSection';
import { PaymentSheet } from './PaymentSheet';
import { SaleLineRow } from './SaleLineRow';
import { useCopyTicket } from './useCopyTicket';
import { useVoidTicket } from './useVoidTicket';

const DATE_PATTERN = 'MMM d, yyyy';

export function TicketDetailScreen({ navigation, route }: StackScreenProps<'TicketDetail'>) {
  const query = useLocalQuery(getTicketDetails, route.params.ticketId);
  const ticket = query.data?.ticket;
  useEffect(() => {
    if (ticket?.status !== 'draft' || !navigation.isFocused()) return;
    navigation.replace('TicketEditor', { ticketId: ticket.id, customerId: ticket.customerId });
  }, [navigation, ticket]);

  return (
    <QueryScreen title="Ticket" query={query}>
      {(details) => <TicketDetail {...details} />}
    </QueryScreen>
  );
}

function TicketDetail(details: TicketDetails) {
  const { ticket, customer, productsBySku, payments, paidCents } = details;
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(false);
  const openCopy = useCopyTicket(ticket.id);
  const confirmVoid = useVoidTicket(ticket, paidCents);
  const balanceDueCents = calculateBalanceDueCents(ticket, paidCents);

  return (
    <Screen
      header={
        <StackHeader
          title={ticket.number}
          subtitle={formatLocalDate(ticket.saleDate, DATE_PATTERN)}
        >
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
        <TicketBanners {...details} />
        <DeliveryStatusCard ticket={ticket} />
        <CustomerCard ticket={ticket} customer={customer} />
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
          {customer && <EmailInvoiceRow ticketId={ticket.id} />}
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

function TicketBanners({ ticket, paidCents }: TicketDetails) {
  const refundDueCents = calculateRefundDueCents(ticket, paidCents);
  const refundText = formatMoney(refundDueCents);
  const firstName = getCustomerFirstName(ticket);
  return (
    <>
      {ticket.voidedAt && (
        <Banner
          icon={Ban}
          title={`Voided ${formatLocalDate(toLocalDate(ticket.voidedAt), DATE_PATTERN)}.`}
          message="It no longer counts as a sale."
        />
      )}
      {refundDueCents > 0 && (
        <Banner
          icon={HandCoins}
          tone="warning"
          {...(ticket.status === 'voided'
            ? {
                title: `Refund ${refundText} to ${firstName}.`,
                message: 'Remove the payment below once you have.',
              }
            : {
                title: `Overpaid by ${refundText}.`,
                message: `Refund it to ${firstName}, or remove a payment that was recorded twice.`,
              })}
        />
      )}
    </>
  );
}
