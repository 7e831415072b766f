import { INPUT_KINDS } from '../../components/form/FormTextField';
import { ValueSheet } from '../../components/form/ValueSheet';
import { useSnackbar } from '../../components/SnackbarProvider';
import { quantityField } from '../../domain/formFields';
import { formatProductName } from '../../domain/productText';
import {
  calculateMinOrderQuantity,
  calculateOrderQuantity,
  calculateShortage,
} from '../../domain/stock';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { setOrderQuantity } from '../../storage/orderListRepository';
import type { InventoryEntry } from '../../storage/stockLevelRepository';

export function OrderQuantitySheet({ item, onClose }: { item: InventoryEntry; onClose(): void }) {
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const minQuantity = calculateMinOrderQuantity(item);
  const minMessage =
    calculateShortage(item) > 0
      ? `You owe customers ${minQuantity}, so order at least that many`
      : 'This is low, so it stays on the list until you restock or stop tracking it';

  async function saveQuantity(quantity: number): Promise<boolean> {
    const { isSaved } = await writeLocally((transaction) =>
      setOrderQuantity(transaction, { sku: item.sku, quantity }),
    );
    if (isSaved) showSnackbar(`${quantity || 'None'} on your To order list`);
    return isSaved;
  }

  return (
    <ValueSheet
      title={formatProductName(item)}
      initialText={String(calculateOrderQuantity(item) || 1)}
      schema={quantityField.refine((quantity) => quantity >= minQuantity, minMessage)}
      field={{ label: 'Quantity to order', ...INPUT_KINDS.integer }}
      onSave={saveQuantity}
      onClose={onClose}
    />
  );
}
