import { splitFullName } from '../../domain/personName';
import { formatProductName } from '../../domain/productText';
import { calculateOrderQuantity, calculateShortage, isLowStock } from '../../domain/stock';
import { formatInteger, joinDetails } from '../../domain/text';
import type { InventoryDetails } from '../../storage/inventoryRepository';
import type { Backorder, InventoryEntry } from '../../storage/stockLevelRepository';

export const PRODUCT_SEARCH_PLACEHOLDER = 'Product, shade or item number';

const MAX_LISTED_BACKORDER_COUNT = 3;

export function formatOnHand(onHand: number): string {
  return `${onHand > 0 ? formatInteger(onHand) : 'None'} on hand`;
}

/** Returns "2 for Maria, 1 for Denise". */
export function formatBackorders(backorders: readonly Backorder[]): string {
  const parts = backorders
    .slice(0, MAX_LISTED_BACKORDER_COUNT)
    .map(
      ({ quantity, customerName }) => `${quantity} for ${splitFullName(customerName).firstName}`,
    );
  const otherCount = backorders.length - parts.length;
  return parts.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}

/** Returns why `item` is on the order list. */
export function describeOrderReasons(item: InventoryDetails): string {
  return joinDetails(
    calculateShortage(item) > 0 && `Owed: ${formatBackorders(item.backorders)}`,
    isLowStock(item) && `Low: ${formatOnHand(item.onHand).toLowerCase()}`,
    item.manualOrderQuantity > 0 && `${item.manualOrderQuantity} added by you`,
  );
}

/** The text goes to her supplier, so it names no customer. */
export function formatOrderList(items: readonly InventoryEntry[]): string {
  const lines = items.map(
    (item) => `${calculateOrderQuantity(item)} × ${formatProductName(item)} (item ${item.sku})`,
  );
  return ['To order', ...lines].join('\n');
}
