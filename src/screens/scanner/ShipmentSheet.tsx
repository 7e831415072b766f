import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Stepper } from '../../components/Stepper';
import { MAX_QUANTITY } from '../../domain/limits.generated';
import { formatProductName } from '../../domain/productText';
import { countReceivedUnits, getReceivedQuantity } from '../../domain/shipment';
import { formatCount } from '../../domain/text';
import { formatTrackingNumber } from '../../domain/trackingNumber';
import { useServices } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { applyShipment, type ShipmentDetails } from '../../storage/shipmentRepository';
import { createStylesHook } from '../../theme/themeContext';
import { describeIncomingLine } from './scanner.model';
import { ShipmentLineRow } from './ShipmentLineRow';

interface ShipmentSheetProps {
  details: ShipmentDetails;
  onApplied(): void;
  onClose(): void;
}

export function ShipmentSheet({ details, onApplied, onClose }: ShipmentSheetProps) {
  const { shipment, productsBySku } = details;
  const styles = useStyles();
  const { haptics } = useServices();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const [lines, setLines] = useState(shipment.lines);
  const unitCount = countReceivedUnits(lines);
  const unitText = formatCount(unitCount, 'item');

  function stepLine(lineIndex: number, delta: number): void {
    setLines((currentLines) =>
      currentLines.map((line, index) => {
        if (index !== lineIndex) return line;
        const quantity = getReceivedQuantity(line) + delta;
        return { ...line, receivedQuantity: Math.min(MAX_QUANTITY, Math.max(0, quantity)) };
      }),
    );
  }

  const [confirmShipment, isSaving] = useExclusiveAction(async () => {
    const { isSaved } = await writeLocally((transaction) =>
      applyShipment(transaction, { number: shipment.number, lines }),
    );
    if (!isSaved) return;
    haptics.playEffect('success');
    showSnackbar(`${unitText} added to your inventory`);
    onApplied();
  });

  return (
    <Sheet
      title="Check your shipment"
      subtitle={formatTrackingNumber(shipment.number)}
      onClose={onClose}
      footer={
        <Button
          label={`Add ${unitText} to inventory`}
          isDisabled={unitCount === 0}
          isLoading={isSaving}
          onPress={confirmShipment}
        />
      }
    >
      <View>
        {lines.map((line, index) => {
          const product = productsBySku[line.sku];
          return (
            <View key={index} style={index > 0 && styles.divided}>
              <View style={styles.row}>
                <ShipmentLineRow
                  line={line}
                  product={product}
                  subtitle={describeIncomingLine(line, product)}
                  control={
                    <Stepper
                      itemName={product ? formatProductName(product) : `item ${line.sku}`}
                      value={getReceivedQuantity(line)}
                      onStep={(delta) => stepLine(index, delta)}
                    />
                  }
                />
              </View>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  divided: { borderTopColor: colors.border, borderTopWidth: 1 },
  // Cancels the row's own padding, so that its content aligns with the sheet's title.
  row: { marginHorizontal: -spacing.md },
}));
