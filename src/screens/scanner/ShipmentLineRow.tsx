import { Badge } from '../../components/Badge';
import { ProductImage } from '../../components/ProductImage';
import { Row, type RowProps } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getVariantLabel } from '../../domain/productText';
import type { Product } from '../../domain/records';
import type { ShipmentLine } from '../../domain/shipment';
import { describeDifference } from './scanner.model';

interface ShipmentLineRowProps extends Pick<RowProps, 'trailing' | 'control'> {
  line: ShipmentLine;
  product: Product | undefined;
  /** A line of text below the shade. */
  note?: string;
  isNoteHighlighted?: boolean;
}

export function ShipmentLineRow({
  line,
  product,
  note,
  isNoteHighlighted,
  ...rowProps
}: ShipmentLineRowProps) {
  const difference = describeDifference(line);
  return (
    <Row
      leading={<ProductImage product={product} />}
      title={product?.name ?? `Item ${line.sku}`}
      subtitle={product && getVariantLabel(product)}
      {...rowProps}
    >
      {note ? (
        <Text variant="caption" color={isNoteHighlighted ? 'primary' : 'textMuted'}>
          {note}
        </Text>
      ) : null}
      {difference && (
        <Stack direction="row">
          <Badge label={difference} tone="warning" />
        </Stack>
      )}
    </Row>
  );
}
