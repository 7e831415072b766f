import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import { Avatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { IconTile, Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { Stack } from '../../../components/Stack';
import { calculateOrderQuantity } from '../../../domain/stock';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { InventoryDetails } from '../../../storage/inventoryRepository';
import { updateInventoryItems } from '../../../storage/stockRepository';
import { describeOrderReasons } from '../inventory.model';
import { CountCard } from './CountCard';
import type { AdjustmentMode } from './item.model';

export type ItemSheet = AdjustmentMode | 'threshold' | 'order';

interface ItemOverviewProps {
  item: InventoryDetails;
  onOpenSheet(sheet: ItemSheet): void;
}

/** Everything above the history's rows. */
export function ItemOverview({ item, onOpenSheet }: ItemOverviewProps) {
  const navigation = useNavigation();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const orderQuantity = calculateOrderQuantity(item);

  async function setTracked(isTracked: boolean): Promise<void> {
    const { isSaved } = await writeLocally((transaction) =>
      updateInventoryItems(transaction, [item.sku], { isTracked }),
    );
    if (isSaved && !isTracked) {
      showSnackbar('Removed from your On hand list', {
        label: 'Undo',
        onPress: () => setTracked(true),
      });
    }
  }

  return (
    <Stack>
      <CountCard item={item} onAdjust={onOpenSheet} />
      <RowGroup>
        {item.isTracked && (
          <Row
            leading={<IconTile icon={Bell} />}
            title="Low-stock alert"
            subtitle={`Alert at ${item.lowThreshold}`}
            hasChevron
            onPress={() => onOpenSheet('threshold')}
          />
        )}
        <Row
          leading={<IconTile icon={ShoppingBag} />}
          title={orderQuantity > 0 ? `${orderQuantity} to order` : 'Add to order list'}
          subtitle={describeOrderReasons(item)}
          hasChevron
          onPress={() => onOpenSheet('order')}
        />
        <Row
          leading={<IconTile icon={item.isTracked ? EyeOff : Eye} tone="neutral" />}
          title={item.isTracked ? 'Stop tracking' : 'Start tracking'}
          subtitle={item.isTracked ? 'Hides it and keeps its history' : 'Not on your On hand list'}
          onPress={() => setTracked(!item.isTracked)}
        />
      </RowGroup>
      {item.backorders.length > 0 && (
        <>
          <SectionTitle title="Waiting for it" />
          <RowGroup>
            {item.backorders.map(({ ticketId, ticketNumber, customerName, quantity }) => (
              <Row
                key={ticketId}
                leading={<Avatar name={customerName} />}
                title={customerName}
                subtitle={`${quantity} owed · ${ticketNumber}`}
                hasChevron
                onPress={() => navigation.navigate('TicketDetail', { ticketId })}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionTitle title="History" />
    </Stack>
  );
}
