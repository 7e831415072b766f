import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageX from 'lucide-react-native/icons/package-x';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { AddressFields } from '../../components/form/AddressFields';
import { StackHeader } from '../../components/Headers';
import { MessageView } from '../../components/MessageView';
import { ProductImage } from '../../components/ProductImage';
import { QueryScreen } from '../../components/QueryScreen';
import { Row } from '../../components/Row';
import { FormScreen, Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/money';
import type { CheckoutMethod, Customer } from '../../domain/records';
import { formatCount, formatInteger, joinDetails } from '../../domain/text';
import { countItems } from '../../domain/ticketDraft';
import { useSyncStatus } from '../../hooks/appContext';
import { useGoBack } from '../../hooks/useGoBack';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { StackRoutes, StackScreenProps } from '../../navigation/routes';
import { getTicketDetails, type TicketDetails } from '../../storage/ticketRepository';
import { CHECKOUT_METHOD_OPTIONS, DEFAULT_PAYMENT_METHOD } from '../tickets/ticket.model';
import { describeOrderEffects } from './delivery.model';
import { useDeliveryOrderForm } from './useDeliveryOrderForm';

const TITLE = 'Company delivery';

export function DeliveryOrderScreen({ route }: StackScreenProps<'DeliveryOrder'>) {
  const { ticketId, payment } = route.params;
  const query = useLocalQuery(getTicketDetails, ticketId);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(details) =>
        details.customer ? (
          <DeliveryOrderForm
            details={details}
            customer={details.customer}
            initialPayment={payment}
          />
        ) : (
          <DeletedCustomerScreen />
        )
      }
    </QueryScreen>
  );
}

interface DeliveryOrderFormProps {
  details: TicketDetails;
  customer: Customer;
  initialPayment: StackRoutes['DeliveryOrder']['payment'];
}

function DeliveryOrderForm({ details, customer, initialPayment }: DeliveryOrderFormProps) {
  const { ticket, productsBySku, paidCents } = details;
  const isOffline = useSyncStatus((status) => status.outcome === 'offline');
  const [paymentMethod, setPaymentMethod] = useState<CheckoutMethod>(
    initialPayment?.paymentMethod ?? DEFAULT_PAYMENT_METHOD,
  );
  const unpaidCents = ticket.status === 'draft' ? Math.max(0, ticket.totalCents - paidCents) : 0;
  const { control, sendOrder, isSending } = useDeliveryOrderForm(ticket, customer, {
    method: paymentMethod,
    note: initialPayment?.paymentNote ?? null,
    amountCents: unpaidCents,
  });

  return (
    <FormScreen
      header={
        <StackHeader title={TITLE} subtitle={joinDetails(ticket.number, ticket.customerName)} />
      }
      footer={
        <Button label="Send to company" icon={Truck} isLoading={isSending} onPress={sendOrder} />
      }
    >
      {isOffline && (
        <Banner
          icon={CloudOff}
          tone="warning"
          title="Offline."
          message="Sending an order needs a connection."
        />
      )}
      {ticket.deliveryRejectionReason ? (
        <Banner
          icon={PackageX}
          tone="error"
          title="Rejected last time:"
          message={ticket.deliveryRejectionReason}
        />
      ) : (
        <Banner
          icon={Truck}
          tone="info"
          title="The company ships this from its own stock."
          message={describeOrderEffects(ticket)}
        />
      )}

      <SectionTitle title="Deliver to" />
      <AddressFields formControl={control} name="address" />
      <Text
        variant="caption"
        color="textMuted"
      >{`This is saved as ${customer.firstName}'s address.`}</Text>

      {unpaidCents > 0 && (
        <>
          <SectionTitle title={`Payment of ${formatMoney(unpaidCents)}`} />
          <SegmentedControl
            label="Payment method"
            options={CHECKOUT_METHOD_OPTIONS}
            value={paymentMethod}
            onChange={setPaymentMethod}
          />
        </>
      )}

      <SectionTitle title={formatCount(countItems(ticket), 'item')} />
      <RowGroup>
        {ticket.lines.map((line) => (
          <Row
            key={line.id}
            leading={<ProductImage product={productsBySku[line.sku]} />}
            title={line.name}
            subtitle={line.shade}
            trailing={<Text variant="amount">{`× ${formatInteger(line.quantity)}`}</Text>}
          />
        ))}
      </RowGroup>
    </FormScreen>
  );
}

function DeletedCustomerScreen() {
  const goBack = useGoBack();
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <MessageView
        icon={PackageX}
        title="This customer was deleted"
        message="There is no address to deliver to."
      >
        <Button label="Go back" variant="tonal" onPress={goBack} />
      </MessageView>
    </Screen>
  );
}
