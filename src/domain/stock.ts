export interface StockLevel {
  onHand: number;
  lowThreshold: number;
  isTracked: boolean;
  manualOrderQuantity: number;
  /** The total that completed tickets still owe to customers. */
  backorderedQuantity: number;
}

export function isLowStock(
  item: Pick<StockLevel, 'onHand' | 'lowThreshold' | 'isTracked'>,
): boolean {
  return item.isTracked && item.onHand <= item.lowThreshold;
}

/** Returns the backordered units that the stock on hand does not cover. */
export function calculateShortage({ backorderedQuantity, onHand }: StockLevel): number {
  return Math.max(0, backorderedQuantity - onHand);
}

/** A low item with no shortage and no manual quantity gets enough to rise above its threshold. */
export function calculateOrderQuantity(level: StockLevel): number {
  const quantity = level.manualOrderQuantity + calculateShortage(level);
  return quantity === 0 && isLowStock(level) ? level.lowThreshold + 1 - level.onHand : quantity;
}

/** Only an item that is neither backordered nor low can leave the order list by an edit. */
export function calculateMinOrderQuantity(level: StockLevel): number {
  return Math.max(calculateShortage(level), isLowStock(level) ? 1 : 0);
}

/** Returns the new manual quantity. Received units cover the shortage first. */
export function reduceManualOrder(level: StockLevel, receivedQuantity: number): number {
  const surplusQuantity = Math.max(0, receivedQuantity - calculateShortage(level));
  return Math.max(0, level.manualOrderQuantity - surplusQuantity);
}
