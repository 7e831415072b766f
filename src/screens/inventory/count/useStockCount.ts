import { useState } from 'react';

import { quantityField } from '../../../domain/formFields';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { InventoryEntry } from '../../../storage/stockLevelRepository';
import { adjustStock } from '../../../storage/stockRepository';

/** It holds its product, so that a new search cannot assign the text to another one. */
interface CountInput {
  product: InventoryEntry;
  text: string;
  error?: string;
}

export interface StockCount {
  /** The product that the input counts. Undefined while there is no product to count. */
  product: InventoryEntry | undefined;
  input: CountInput | null;
  countedSkus: ReadonlySet<string>;
  changeText(text: string): void;
  /** Saves the typed count, if any, and selects `nextSku`. Resolves to false after an error. */
  saveCount(nextSku: string | undefined): Promise<boolean>;
}

/** Each count is saved at once, so it has its own time and an interruption loses nothing. */
export function useStockCount(products: readonly InventoryEntry[]): StockCount {
  const writeLocally = useLocalWrite();
  const [selectedSku, setSelectedSku] = useState<string>();
  const [input, setInput] = useState<CountInput | null>(null);
  const [countedSkus, setCountedSkus] = useState<ReadonlySet<string>>(new Set());
  const product = input?.product ?? products.find(({ sku }) => sku === selectedSku) ?? products[0];

  async function saveCount(nextSku: string | undefined): Promise<boolean> {
    if (!input) {
      setSelectedSku(nextSku);
      return true;
    }
    const { data: countedQuantity, error } = quantityField.safeParse(input.text);
    if (error) {
      setInput({ ...input, error: error.issues[0]?.message });
      return false;
    }

    // The input moves on before the write ends, so that it never drops the next keystroke.
    setInput(null);
    setSelectedSku(nextSku);
    const { sku, isTracked, onHand } = input.product;
    // Counting 0 of a product that she does not stock must not put it on the order list.
    const isUnstocked = !isTracked && onHand === 0 && countedQuantity === 0;
    const { isSaved } = isUnstocked
      ? { isSaved: true }
      : await writeLocally((transaction) => adjustStock(transaction, [{ sku, countedQuantity }]));
    if (isSaved) setCountedSkus((skus) => new Set(skus).add(sku));
    else setInput(input);
    return isSaved;
  }

  return {
    product,
    input,
    countedSkus,
    changeText: (text) => setInput(product && text !== '' ? { product, text } : null),
    saveCount,
  };
}
