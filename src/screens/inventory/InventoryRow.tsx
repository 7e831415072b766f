import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProductImage } from '../../components/ProductImage';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { getVariantLabel } from '../../domain/productText';
import { isLowStock } from '../../domain/stock';
import { formatInteger, joinDetails } from '../../domain/text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { InventoryEntry } from '../../storage/stockLevelRepository';
import { StockMeter } from './StockMeter';

export const InventoryRow = memo(function InventoryRow({ item }: { item: InventoryEntry }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const fulfillableQuantity = Math.min(item.onHand, item.backorderedQuantity);
  return (
    <Card>
      <Row
        leading={<ProductImage product={item} height={isNarrow ? 44 : 56} />}
        title={item.name}
        subtitle={joinDetails(getVariantLabel(item), `Alert at ${item.lowThreshold}`)}
        onPress={() => navigation.navigate('InventoryItem', { sku: item.sku })}
        trailing={
          <View style={styles.count}>
            <Text variant="figure">{formatInteger(item.onHand)}</Text>
            {isLowStock(item) ? (
              <Badge label="Low" tone="warning" />
            ) : (
              <Text variant="caption" color="textMuted">
                on hand
              </Text>
            )}
          </View>
        }
      >
        {fulfillableQuantity > 0 && (
          <Text variant="caption" color="primary">
            {`${formatInteger(fulfillableQuantity)} to hand over`}
          </Text>
        )}
        <StockMeter item={item} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  count: { minWidth: 52, alignItems: 'flex-end' },
});
