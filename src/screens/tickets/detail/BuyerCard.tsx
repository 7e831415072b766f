import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import type { TicketDetails } from '../../../storage/ticketRepository';

export function BuyerCard({ ticket, customer }: Pick<TicketDetails, 'ticket' | 'customer'>) {
  const navigation = useNavigation();
  const openCustomer = () =>
    navigation.navigate('CustomerDetail', { customerId: ticket.customerId });
  return (
    <Card>
      <Row
        leading={<Avatar name={ticket.customerName} />}
        title={ticket.customerName}
        subtitle={customer ? (customer.phones[0] ?? customer.email) : 'No longer in your book'}
        hasChevron={customer !== null}
        onPress={customer ? openCustomer : undefined}
      />
    </Card>
  );
}
