import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Meter } from '../../components/Meter';
import { ProductImage } from '../../components/ProductImage';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { getVariantLabel } from '../../domain/productText';
import { isLowStock } from '../../domain/stock';
import { formatInteger, joinDetails } from '../../domain/text';
import type { InventoryEntry } from '../../storage/inventoryRepository';
import { SPACING } from '../../theme/theme';

/** The meter is full at this many units above the alert level. */
const FULL_METER_MARGIN = 9;

export const InventoryRow = memo(function InventoryRow({ item }: { item: InventoryEntry }) {
  const isLow = isLowStock(item);
  return (
    <Card>
      <Row
        leading={<ProductImage product={item} height={56} />}
        title={item.name}
        subtitle={joinDetails(getVariantLabel(item), `Alert at ${item.lowThreshold}`)}
        trailing={
          <View style={styles.count}>
            <Text variant="figure">{formatInteger(item.onHand)}</Text>
            {isLow ? (
              <Badge label="Low" tone="warning" />
            ) : (
              <Text variant="caption" color="textMuted">
                on hand
              </Text>
            )}
          </View>
        }
      >
        <View style={styles.meter}>
          <Meter
            fraction={item.onHand / (item.lowThreshold + FULL_METER_MARGIN)}
            color={isLow ? 'meterLow' : 'meterNormal'}
          />
        </View>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  count: { minWidth: 52, alignItems: 'flex-end' },
  meter: { marginTop: SPACING.xs },
});
