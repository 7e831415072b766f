import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { PixelRatio, View } from 'react-native';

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

/** Fits "on hand", so that the meters of all rows have the same length. */
const COUNT_COLUMN_WIDTH = 52;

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
          <View
            style={{
              minWidth: COUNT_COLUMN_WIDTH * PixelRatio.getFontScale(),
              alignItems: 'flex-end',
            }}
          >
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
