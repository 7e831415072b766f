import { Badge } from '../../components/Badge';
import { ProductImage } from '../../components/ProductImage';
import { Row, type RowProps } from '../../components/Row';
import { Stack } from '../../components/Stack';
import type { Product } from '../../domain/records';
import type { ShipmentLine } from '../../domain/shipment';
import { describeDifference } from './scanner.model';

interface ShipmentLineRowProps extends Pick<RowProps, 'subtitle' | 'trailing' | 'control'> {
  line: ShipmentLine;
  product: Product | undefined;
}

export function ShipmentLineRow({ line, product, ...rowProps }: ShipmentLineRowProps) {
  const difference = describeDifference(line);
  return (
    <Row
      leading={<ProductImage product={product} />}
      title={product?.name ?? `Item ${line.sku}`}
      {...rowProps}
    >
      {difference && (
        <Stack direction="row">
          <Badge label={difference} tone="warning" />
        </Stack>
      )}
    </Row>
  );
}
