import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { memo } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconTile, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatFullName } from '../../../domain/personName';
import type { SendRecipient } from '../../../storage/messageSendRepository';
import { type Channel, describeErrorCode, STATUS_STYLES } from '../message.model';

interface RecipientResultRowProps {
  recipient: SendRecipient;
  channel: Channel;
  onPress(customerId: string): void;
}

export const RecipientResultRow = memo(function RecipientResultRow({
  recipient: { customer, status, errorCode },
  channel,
  onPress,
}: RecipientResultRowProps) {
  const name = customer ? formatFullName(customer) : 'Deleted customer';
  return (
    <Card>
      <Row
        leading={customer ? <Avatar name={name} /> : <IconTile icon={UserRoundX} tone="neutral" />}
        title={name}
        trailing={<Badge {...STATUS_STYLES[status]} />}
        onPress={customer ? () => onPress(customer.id) : undefined}
      >
        {errorCode && (
          <Text variant="caption" color="textMuted">
            {describeErrorCode(errorCode, channel)}
          </Text>
        )}
      </Row>
    </Card>
  );
});
