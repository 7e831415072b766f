import { memo, useCallback, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '../../components/Button';
import { SheetFrame } from '../../components/SheetFrame';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Stepper } from '../../components/Stepper';
import { MAX_QUANTITY } from '../../domain/limits.generated';
import { formatProductName } from '../../domain/productText';
import { countReceivedUnits, getReceivedQuantity, type ShipmentLine } from '../../domain/shipment';
import { formatCount } from '../../domain/text';
import { formatTrackingNumber } from '../../domain/trackingNumber';
import { useServices } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import type { InventoryDetails } from '../../storage/inventoryRepository';
import { applyShipment, type ShipmentDetails } from '../../storage/shipmentRepository';
import { createStylesHook } from '../../theme/themeContext';
import { describeIncomingLine } from './scanner.model';
import { ShipmentLineRow } from './ShipmentLineRow';

const RENDERED_VIEWPORT_COUNT = 5;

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

  const stepLine = useCallback((lineIndex: number, delta: number) => {
    setLines((currentLines) =>
      currentLines.map((line, index) => {
        if (index !== lineIndex) return line;
        const quantity = getReceivedQuantity(line) + delta;
        return { ...line, receivedQuantity: Math.min(MAX_QUANTITY, Math.max(0, quantity)) };
      }),
    );
  }, []);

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
    <SheetFrame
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
      {/* FlashList needs a fixed height, and the sheet is only as tall as its lines. */}
      <FlatList
        data={lines}
        windowSize={RENDERED_VIEWPORT_COUNT}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: line, index }) => (
          <EditableLine
            line={line}
            lineIndex={index}
            product={productsBySku[line.sku]}
            onStep={stepLine}
          />
        )}
      />
    </SheetFrame>
  );
}

interface EditableLineProps {
  line: ShipmentLine;
  lineIndex: number;
  product: InventoryDetails | undefined;
  onStep(lineIndex: number, delta: number): void;
}

const EditableLine = memo(function EditableLine({
  line,
  lineIndex,
  product,
  onStep,
}: EditableLineProps) {
  const styles = useStyles();
  return (
    <View style={lineIndex > 0 && styles.divided}>
      <View style={styles.row}>
        <ShipmentLineRow
          line={line}
          product={product}
          note={describeIncomingLine(line, product)}
          isNoteHighlighted={Boolean(product?.backorders.length)}
          control={
            <Stepper
              itemName={product ? formatProductName(product) : `item ${line.sku}`}
              value={getReceivedQuantity(line)}
              onStep={(delta) => onStep(lineIndex, delta)}
            />
          }
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors, spacing }) => ({
  list: { flexGrow: 0 },
  listContent: { paddingHorizontal: spacing.gutter },
  divided: { borderTopColor: colors.border, borderTopWidth: 1 },
  // Cancels the row's own padding, so that its content aligns with the sheet's title.
  row: { marginHorizontal: -spacing.md },
}));
