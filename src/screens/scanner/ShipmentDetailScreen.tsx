import { FlashList } from '@shopify/flash-list';

import { Card } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen, useScrollClearance } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatRelativeDate, toLocalDate } from '../../domain/dates';
import { countReceivedUnits, getReceivedQuantity } from '../../domain/shipment';
import { formatCount, formatInteger, joinDetails } from '../../domain/text';
import { formatTrackingNumber } from '../../domain/trackingNumber';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { getShipmentDetails, type ShipmentDetails } from '../../storage/shipmentRepository';
import { createStylesHook } from '../../theme/themeContext';
import { ShipmentLineRow } from './ShipmentLineRow';

export function ShipmentDetailScreen({ route }: StackScreenProps<'ShipmentDetail'>) {
  const query = useLocalQuery(getShipmentDetails, route.params.number);
  return (
    <QueryScreen title="Shipment" query={query}>
      {(details) => <ShipmentView {...details} />}
    </QueryScreen>
  );
}

function ShipmentView({ shipment: { number, lines, appliedAt }, productsBySku }: ShipmentDetails) {
  const styles = useStyles();
  const today = useToday();
  const paddingBottom = useScrollClearance();
  const summary = joinDetails(
    formatCount(countReceivedUnits(lines), 'item'),
    appliedAt && `Added ${formatRelativeDate(toLocalDate(appliedAt), today)}`,
  );
  return (
    <Screen header={<StackHeader title="Shipment" subtitle={formatTrackingNumber(number)} />}>
      <FlashList
        data={lines}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <Text variant="overline" color="textMuted" style={styles.entry}>
            {summary}
          </Text>
        }
        renderItem={({ item: line }) => (
          <Card style={styles.entry}>
            <ShipmentLineRow
              line={line}
              product={productsBySku[line.sku]}
              trailing={<Text variant="amount">{formatInteger(getReceivedQuantity(line))}</Text>}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  entry: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
}));
