import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ProductImage } from '../../../components/ProductImage';
import { IconTile, Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { formatMoney } from '../../../domain/money';
import { formatProductName, getVariantLabel } from '../../../domain/productText';
import type { TicketLine } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { StockedProduct } from '../../../storage/productRepository';
import { formatOnHand } from '../../inventory/inventory.model';
import { LineStepper, StockNote } from './DraftLineRow';
import type { EditDraft } from './useDraftEditor';

interface PickerProductRowProps {
  product: StockedProduct;
  /** The draft's line for this product. */
  line: TicketLine | undefined;
  onAdd(product: StockedProduct): void;
  editDraft: EditDraft;
}

export const PickerProductRow = memo(function PickerProductRow({
  product,
  line,
  onAdd,
  editDraft,
}: PickerProductRowProps) {
  const isNarrow = useIsNarrow();
  const { onHand } = product;
  const priceText = formatMoney(line?.unitPriceCents ?? product.retailPriceCents);
  const stockText = formatOnHand(onHand);
  return (
    <Card>
      <Row
        leading={!(isNarrow && line) && <ProductImage product={product} />}
        title={product.name}
        subtitle={joinDetails(
          getVariantLabel(product),
          priceText,
          !product.isActive && 'Discontinued',
        )}
        aria-label={`Add ${formatProductName(product)}, ${priceText}, ${stockText}`}
        onPress={() => onAdd(product)}
        trailing={!line && <IconTile icon={Plus} />}
        control={line && <LineStepper line={line} editDraft={editDraft} />}
      >
        {line && line.quantity > onHand ? (
          <StockNote quantity={line.quantity} onHand={onHand} />
        ) : (
          <Stack direction="row">
            <Badge label={stockText} tone={onHand > 0 ? 'success' : 'neutral'} />
          </Stack>
        )}
      </Row>
    </Card>
  );
});
