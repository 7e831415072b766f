import { StyleSheet, View } from 'react-native';

import { Meter } from '../../components/Meter';
import { isLowStock, type StockLevel } from '../../domain/stock';
import { SPACING } from '../../theme/theme';

/** The meter is full at this many units above the threshold. */
const FULL_METER_MARGIN = 9;

export function StockMeter({ item }: { item: StockLevel }) {
  return (
    <View style={styles.meter}>
      <Meter
        fraction={item.onHand / (item.lowThreshold + FULL_METER_MARGIN)}
        color={isLowStock(item) ? 'meterLow' : 'meterNormal'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ meter: { marginTop: SPACING.xs } });
