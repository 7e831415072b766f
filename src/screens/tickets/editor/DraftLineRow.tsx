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
import { changeLineQuantity, updateLine } from '../../../domain/ticketDraft';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { StockedProduct } from '../../../storage/productRepository';
import { SwipeToRemove } from './SwipeToRemove';
import type { EditDraft } from './useDraftEditor';

interface DraftLineRowProps {
  line: TicketLine;
  product: StockedProduct | undefined;
  isReadOnly: boolean;
  editDraft: EditDraft;
  onOpen(line: TicketLine): void;
}

export const DraftLineRow = memo(function DraftLineRow({
  line,
  product,
  isReadOnly,
  editDraft,
  onOpen,
}: DraftLineRowProps) {
  const isNarrow = useIsNarrow();
  const content = {
    title: line.name,
    subtitle: joinDetails(line.shade ?? product?.sizeLabel, formatMoney(line.unitPriceCents)),
    children: <StockNote quantity={line.quantity} onHand={product?.onHand ?? 0} />,
  };
  const image = <ProductImage product={product} />;
  if (isReadOnly) {
    const quantity = <Text variant="amount">{`× ${line.quantity}`}</Text>;
    return <Row {...content} leading={image} trailing={quantity} />;
  }
  return (
    <SwipeToRemove
      onRemove={() => editDraft((draft) => updateLine(draft, line.id, { quantity: 0 }))}
    >
      <Row
        {...content}
        leading={!isNarrow && image}
        accessibilityHint="Changes the price or quantity"
        onPress={() => onOpen(line)}
        control={<LineStepper line={line} editDraft={editDraft} />}
      />
    </SwipeToRemove>
  );
});

export function LineStepper({ line, editDraft }: Pick<DraftLineRowProps, 'line' | 'editDraft'>) {
  return (
    <Stepper
      itemName={formatProductName(line)}
      value={line.quantity}
      onStep={(delta) => editDraft((draft) => changeLineQuantity(draft, line.id, delta))}
    />
  );
}

/** The on-hand count, as a warning when `quantity` exceeds it. */
export function StockNote({ quantity, onHand }: { quantity: number; onHand: number }) {
  if (quantity <= onHand) {
    return <Text variant="caption" color="textMuted">{`${onHand} on hand`}</Text>;
  }
  return (
    <Stack direction="row">
      <Badge label={`Only ${onHand} on hand`} tone="warning" />
    </Stack>
  );
}
