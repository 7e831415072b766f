import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';

import { Card } from '../../../components/Card';
import { IconTile, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatRelativeDate, toLocalDate } from '../../../domain/dates';
import { capitalizeText, formatInteger, joinDetails } from '../../../domain/text';
import type { HistoryEntry } from '../../../storage/stockHistoryRepository';
import { formatDelta, getMovementSource, getMovementTitle, getShipmentNumber } from './item.model';

const REASON_TILES = {
  sale: { icon: Receipt, tone: 'primary' },
  shipment: { icon: Truck, tone: 'success' },
  manual: { icon: Pencil, tone: 'neutral' },
  ticketVoid: { icon: Undo2, tone: 'warning' },
  deliveryOrder: { icon: Truck, tone: 'info' },
} as const;

interface HistoryRowProps {
  entry: HistoryEntry;
  today: string;
}

export const HistoryRow = memo(function HistoryRow({ entry, today }: HistoryRowProps) {
  const navigation = useNavigation();
  const { movement, ticket, balance } = entry;
  const shipmentNumber = getShipmentNumber(movement);
  const dateText = capitalizeText(formatRelativeDate(toLocalDate(movement.occurredAt), today));

  function openSource(): void {
    if (ticket) navigation.navigate('TicketDetail', { ticketId: ticket.id });
    else if (shipmentNumber) navigation.navigate('ShipmentDetail', { number: shipmentNumber });
  }

  return (
    <Card>
      <Row
        leading={<IconTile {...REASON_TILES[movement.reason]} />}
        title={joinDetails(getMovementTitle(movement), dateText)}
        subtitle={getMovementSource(entry)}
        onPress={ticket || shipmentNumber ? openSource : undefined}
        trailing={
          <>
            <Text variant="amount" color={movement.delta > 0 ? 'success' : 'text'}>
              {formatDelta(movement.delta)}
            </Text>
            <Text variant="caption" color="textMuted">
              {`${formatInteger(balance)} left`}
            </Text>
          </>
        }
      />
    </Card>
  );
});
