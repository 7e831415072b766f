import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';

import { RowGroup } from '../../components/Card';
import { IconTile, Row } from '../../components/Row';
import { joinDetails } from '../../domain/text';
import type { RejectedDelivery } from '../../storage/todayRepository';

export function RejectedDeliveries({ deliveries }: { deliveries: RejectedDelivery[] }) {
  const navigation = useNavigation();
  if (deliveries.length === 0) return null;
  return (
    <RowGroup>
      {deliveries.map(({ ticketId, number, customerName, reason }) => (
        <Row
          key={ticketId}
          leading={<IconTile icon={Truck} tone="error" />}
          title={`Delivery rejected for ${customerName}`}
          subtitle={joinDetails(number, reason)}
          hasChevron
          onPress={() => navigation.navigate('TicketDetail', { ticketId })}
        />
      ))}
    </RowGroup>
  );
}
