import { splitFullName } from '../../domain/personName';
import { formatProductName, getVariantLabel } from '../../domain/productText';
import { calculateOrderQuantity, calculateShortage, isLowStock } from '../../domain/stock';
import { formatInteger, joinDetails } from '../../domain/text';
import type { InventoryDetails } from '../../storage/inventoryRepository';
import type { Backorder, InventoryEntry } from '../../storage/stockLevelRepository';

export const PRODUCT_SEARCH_PLACEHOLDER = 'Product, shade or item number';

const MAX_LISTED_CUSTOMER_COUNT = 3;

/** Returns "Rosewood · Item 10100", or the category when the name is already the item number. */
export function describeProduct(product: InventoryEntry): string {
  const itemNumber = `Item ${product.sku}`;
  if (product.name === itemNumber) return product.category;
  return joinDetails(getVariantLabel(product), itemNumber);
}

export function formatOnHand(onHand: number): string {
  return `${onHand > 0 ? formatInteger(onHand) : 'None'} on hand`;
}

/** Returns "2 for Maria, 1 for Denise", with full names for customers who share a first name. */
export function formatBackorders(
  backorders: readonly Pick<Backorder, 'customerName' | 'quantity'>[],
): string {
  const quantitiesByName = new Map<string, number>();
  for (const { customerName, quantity } of backorders) {
    quantitiesByName.set(customerName, (quantitiesByName.get(customerName) ?? 0) + quantity);
  }
  const firstNames = [...quantitiesByName.keys()].map((name) => splitFullName(name).firstName);
  const parts = [...quantitiesByName]
    .slice(0, MAX_LISTED_CUSTOMER_COUNT)
    .map(([name, quantity]) => {
      const { firstName } = splitFullName(name);
      const isUnique = firstNames.indexOf(firstName) === firstNames.lastIndexOf(firstName);
      return `${quantity} for ${isUnique ? firstName : name}`;
    });
  const otherCount = quantitiesByName.size - parts.length;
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
