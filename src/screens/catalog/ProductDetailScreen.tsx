import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { ProductImage } from '../../components/ProductImage';
import { QueryScreen } from '../../components/QueryScreen';
import { IconTile, Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/money';
import { calculateOrderQuantity, isLowStock } from '../../domain/stock';
import { joinDetails } from '../../domain/text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../navigation/routes';
import { getProductFamily, type ProductFamily } from '../../storage/catalogRepository';
import type { DraftTarget } from '../../storage/draftRepository';
import { formatOnHand } from '../inventory/inventory.model';
import { OrderQuantitySheet } from '../inventory/OrderQuantitySheet';
import { AddToTicketButton } from './AddToTicketButton';
import { VariantPicker } from './VariantPicker';

const IMAGE_HEIGHTS = { narrow: 132, regular: 240 };

export function ProductDetailScreen({ route }: StackScreenProps<'ProductDetail'>) {
  const { sku, target } = route.params;
  const query = useLocalQuery(getProductFamily, sku);
  return (
    <QueryScreen title="Product" query={query}>
      {(family) => <ProductPage key={sku} family={family} initialSku={sku} target={target} />}
    </QueryScreen>
  );
}

interface ProductPageProps {
  family: ProductFamily;
  initialSku: string;
  target: DraftTarget | undefined;
}

function ProductPage({ family, initialSku, target }: ProductPageProps) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [selectedSku, setSelectedSku] = useState(initialSku);
  const [isOrdering, setIsOrdering] = useState(false);
  const product = family.find(({ sku }) => sku === selectedSku) ?? family[0];
  const orderQuantity = calculateOrderQuantity(product);

  return (
    <Screen
      header={<StackHeader title={product.category} subtitle={`Item ${product.sku}`} />}
      footer={
        <Stack direction="row" gap="sm">
          <Button
            label={isNarrow ? 'Order' : 'Add to order list'}
            accessibilityLabel="Add to order list"
            variant="tonal"
            onPress={() => setIsOrdering(true)}
          />
          <Stack flex={1}>
            <AddToTicketButton product={product} target={target} />
          </Stack>
        </Stack>
      }
    >
      <ScrollContent>
        <ProductImage
          product={product}
          height={IMAGE_HEIGHTS[isNarrow ? 'narrow' : 'regular']}
          width="100%"
        />
        <Stack gap="none">
          <Text role="heading" variant="title">
            {product.name}
          </Text>
          <Stack direction="row" gap="sm" align="center">
            <Stack flex={1}>
              <Text color="textMuted">{joinDetails(product.shade, product.sizeLabel)}</Text>
            </Stack>
            {!product.isActive && <Badge label="Discontinued" />}
            <Text variant="figure">{formatMoney(product.retailPriceCents)}</Text>
          </Stack>
        </Stack>
        {family.length > 1 && (
          <VariantPicker family={family} selectedSku={product.sku} onSelect={setSelectedSku} />
        )}
        <Card>
          <Row
            leading={<IconTile icon={Package} />}
            title={formatOnHand(product.onHand)}
            subtitle={orderQuantity > 0 ? `${orderQuantity} to order` : 'Count and history'}
            trailing={isLowStock(product) && <Badge label="Low" tone="warning" />}
            hasChevron
            onPress={() => navigation.navigate('InventoryItem', { sku: product.sku })}
          />
        </Card>
        {product.description ? <Text>{product.description}</Text> : null}
      </ScrollContent>
      {isOrdering && <OrderQuantitySheet item={product} onClose={() => setIsOrdering(false)} />}
    </Screen>
  );
}
