export function isLowStock(item: { onHand: number; lowThreshold: number }): boolean {
  return item.onHand <= item.lowThreshold;
}
