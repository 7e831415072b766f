import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { memo } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MessageView } from '../../components/MessageView';
import { ProductImage } from '../../components/ProductImage';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { formatProductName, getVariantLabel } from '../../domain/productText';
import {
  calculateMinOrderQuantity,
  calculateOrderQuantity,
  calculateShortage,
} from '../../domain/stock';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import type { InventoryDetails } from '../../storage/inventoryRepository';
import { listOrderItems, stepOrderQuantity } from '../../storage/orderListRepository';
import { describeOrderReasons } from './inventory.model';

export function OrderList({ skus }: { skus: string[] }) {
  const navigation = useNavigation();
  const query = useLocalQuery(listOrderItems, skus);
  return (
    <QueryList
      source={{ query }}
      hasFloatingButton
      getKey={({ sku }) => sku}
      getSectionTitle={(item) =>
        calculateShortage(item) > 0 ? 'Owed to customers' : item.category
      }
      renderItem={(item) => <OrderListRow item={item} />}
      emptyView={
        <MessageView
          icon={PackageCheck}
          title="Nothing to order"
          message="Products that run low, or that you owe a customer, appear here."
        >
          <Button
            label="Open catalog"
            variant="tonal"
            onPress={() => navigation.navigate('Catalog')}
          />
          <Button label="Scan label" onPress={() => navigation.navigate('Scanner')} />
        </MessageView>
      }
    />
  );
}

const OrderListRow = memo(function OrderListRow({ item }: { item: InventoryDetails }) {
  const navigation = useNavigation();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const { sku } = item;
  const productName = formatProductName(item);

  async function stepQuantity(delta: number): Promise<void> {
    const result = await writeLocally((transaction) =>
      stepOrderQuantity(transaction, { sku, delta }),
    );
    if (result.isSaved && result.value === 0) {
      showSnackbar(`${productName} removed`, { label: 'Undo', onPress: () => stepQuantity(1) });
    }
  }

  return (
    <Card>
      <Row
        leading={<ProductImage product={item} />}
        title={item.name}
        subtitle={getVariantLabel(item)}
        onPress={() => navigation.navigate('InventoryItem', { sku })}
        control={
          <Stepper
            itemName={productName}
            value={calculateOrderQuantity(item)}
            minValue={calculateMinOrderQuantity(item)}
            onStep={stepQuantity}
          />
        }
      >
        <Text variant="caption" color={calculateShortage(item) > 0 ? 'primary' : 'textMuted'}>
          {describeOrderReasons(item)}
        </Text>
      </Row>
    </Card>
  );
});
