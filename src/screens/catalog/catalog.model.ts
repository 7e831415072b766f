import { formatMoney } from '../../domain/money';
import { isLowStock } from '../../domain/stock';
import { formatInteger } from '../../domain/text';
import type { ProductFamily } from '../../storage/catalogRepository';
import type { InventoryEntry } from '../../storage/stockLevelRepository';
import type { Tone } from '../../theme/colors';
import { formatOnHand } from '../inventory/inventory.model';

/** Several variants are low only when every one that she stocks is. */
export function getStockBadge(variants: readonly InventoryEntry[]): { label: string; tone: Tone } {
  const onHand = variants.reduce((sum, variant) => sum + variant.onHand, 0);
  if (onHand === 0) return { label: 'None', tone: 'neutral' };
  return variants.every((variant) => variant.onHand === 0 || isLowStock(variant))
    ? { label: `${formatInteger(onHand)} · Low`, tone: 'warning' }
    : { label: formatOnHand(onHand), tone: 'success' };
}

export function hasSwatches(family: ProductFamily): boolean {
  return family.length > 1 && family.every(({ shade, shadeColor }) => shade && shadeColor);
}

export function formatFamilyPrice(family: ProductFamily): string {
  const prices = family.map(({ retailPriceCents }) => retailPriceCents);
  const minPrice = Math.min(...prices);
  return `${Math.max(...prices) > minPrice ? 'From ' : ''}${formatMoney(minPrice)}`;
}
