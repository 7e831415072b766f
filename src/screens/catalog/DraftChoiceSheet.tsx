import Plus from 'lucide-react-native/icons/plus';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/money';
import { formatCount, joinDetails } from '../../domain/text';
import type { DraftTarget } from '../../storage/draftRepository';
import type { TicketSummary } from '../../storage/ticketRepository';

interface DraftChoiceSheetProps {
  productName: string;
  drafts: TicketSummary[];
  /** Without `target`, she chose a new ticket. */
  onChoose(target?: DraftTarget): void;
  onClose(): void;
}

export function DraftChoiceSheet({
  productName,
  drafts,
  onChoose,
  onClose,
}: DraftChoiceSheetProps) {
  return (
    <Sheet
      title="Add to which ticket?"
      subtitle={productName}
      onClose={onClose}
      footer={<Button label="New ticket" icon={Plus} onPress={onChoose} />}
    >
      <RowGroup>
        {drafts.map(({ id, customerId, customerName, number, itemCount, totalCents }) => (
          <Row
            key={id}
            leading={<Avatar name={customerName} />}
            title={customerName}
            subtitle={joinDetails(number, formatCount(itemCount, 'item'))}
            trailing={<Text variant="amount">{formatMoney(totalCents)}</Text>}
            onPress={() => onChoose({ ticketId: id, customerId })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
