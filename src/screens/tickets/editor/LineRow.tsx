import { memo } from 'react';

import { Badge } from '../../../components/Badge';
import { ProductImage } from '../../../components/ProductImage';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../domain/money';
import { formatProductName } from '../../../domain/productText';
import type { TicketLine } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { changeLineQuantity } from '../../../domain/ticketDraft';
import type { StockedProduct } from '../../../storage/productRepository';
import type { EditDraft } from './useDraftEditor';

interface LineRowProps {
  line: TicketLine;
  product: StockedProduct | undefined;
  editDraft: EditDraft;
  onOpen(line: TicketLine): void;
}

export const LineRow = memo(function LineRow({ line, product, editDraft, onOpen }: LineRowProps) {
  const onHand = product?.onHand ?? 0;
  return (
    <Row
      leading={<ProductImage product={product} />}
      title={line.name}
      subtitle={joinDetails(line.shade ?? product?.sizeLabel, formatMoney(line.unitPriceCents))}
      accessibilityHint="Changes the price or quantity"
      onPress={() => onOpen(line)}
      control={
        <Stepper
          itemName={formatProductName(line)}
          value={line.quantity}
          onStep={(delta) => editDraft((draft) => changeLineQuantity(draft, line.id, delta))}
        />
      }
    >
      {line.quantity > onHand ? (
        <Stack direction="row">
          <Badge label={`Only ${onHand} on hand`} tone="warning" />
        </Stack>
      ) : (
        <Text variant="caption" color="textMuted">{`${onHand} on hand`}</Text>
      )}
    </Row>
  );
});
