import { useNavigation } from '@react-navigation/native';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactNode, useState } from 'react';

import { RowGroup } from '../../../components/Card';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { IconTile, Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { formatProductName } from '../../../domain/productText';
import type { TicketLine } from '../../../domain/records';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { fulfillBackorder } from '../../../storage/saleRepository';

interface Backorder {
  ticketId: string;
  line: Pick<TicketLine, 'id' | 'sku' | 'name' | 'shade' | 'backorderedQuantity'>;
  onHand: number;
}

interface Fulfillment {
  startFulfillment(): Promise<void>;
  /** The caller must render this. It offers the choices when too few units are on hand. */
  shortageSheet: ReactNode;
}

export function useFulfillBackorder({ ticketId, line, onHand }: Backorder): Fulfillment {
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sku, backorderedQuantity } = line;
  const productName = formatProductName(line);

  async function saveFulfillment(): Promise<void> {
    const { isSaved } = await writeLocally((transaction) =>
      fulfillBackorder(transaction, { ticketId, lineId: line.id }),
    );
    if (isSaved)
      showSnackbar(`Handed over ${Math.min(onHand, backorderedQuantity)} ${productName}`);
  }

  async function startFulfillment(): Promise<void> {
    if (onHand < backorderedQuantity) return setIsSheetOpen(true);
    const isConfirmed = await confirmAction({
      title: `Hand over ${backorderedQuantity} ${productName}?`,
      message: `Your count goes from ${onHand} to ${onHand - backorderedQuantity}.`,
      confirmLabel: 'Hand over',
    });
    if (isConfirmed) await saveFulfillment();
  }

  const closeSheetThen = (action: () => unknown) => () => {
    setIsSheetOpen(false);
    action();
  };

  const shortageSheet = isSheetOpen && (
    <Sheet
      title={onHand > 0 ? `Only ${onHand} on hand` : 'None on hand'}
      subtitle={`You owe ${backorderedQuantity} ${productName}`}
      onClose={() => setIsSheetOpen(false)}
    >
      <RowGroup>
        <Row
          leading={<IconTile icon={ScanBarcode} />}
          title="Add the shipment first"
          subtitle="Scan the label on the box"
          hasChevron
          onPress={closeSheetThen(() => navigation.navigate('Scanner'))}
        />
        <Row
          leading={<IconTile icon={ListChecks} />}
          title="Correct the count"
          subtitle="If you have more on your shelf"
          hasChevron
          onPress={closeSheetThen(() => navigation.navigate('InventoryItem', { sku }))}
        />
        {onHand > 0 && (
          <Row
            leading={<IconTile icon={HandHeart} />}
            title={`Hand over ${onHand} now`}
            subtitle={`You will still owe ${backorderedQuantity - onHand}`}
            onPress={closeSheetThen(saveFulfillment)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
  return { startFulfillment, shortageSheet };
}
