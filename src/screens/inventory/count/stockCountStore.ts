import { createStore, type StoreApi } from 'zustand/vanilla';

import { quantityField } from '../../../domain/formFields';
import type { LocalWrite } from '../../../hooks/useLocalWrite';
import type { InventoryEntry } from '../../../storage/stockLevelRepository';
import { adjustStock } from '../../../storage/stockRepository';

/** It holds its product, so that a new search cannot assign the text to another one. */
interface CountInput {
  product: InventoryEntry;
  text: string;
  error?: string;
}

interface StockCountState {
  selectedSku: string | undefined;
  /** Null while the field is empty. */
  input: CountInput | null;
  countedSkus: ReadonlySet<string>;
  changeText(product: InventoryEntry, text: string): void;
  /** Saves the typed count, if any, and selects `nextSku`. Resolves to false after an error. */
  saveCount(nextSku: string | undefined): Promise<boolean>;
}

export type StockCountStore = StoreApi<StockCountState>;

/**
 * Each count is saved at once, so it has its own time and an interruption loses nothing. The
 * field, the header and each row subscribe separately, so only a new selection renders the list.
 */
export function createStockCountStore(writeLocally: LocalWrite): StockCountStore {
  async function writeCount(product: InventoryEntry, countedQuantity: number): Promise<boolean> {
    const { sku, isTracked, onHand } = product;
    // Counting 0 of a product that she does not stock must not put it on the order list.
    if (!isTracked && onHand === 0 && countedQuantity === 0) return true;
    const { isSaved } = await writeLocally((transaction) =>
      adjustStock(transaction, [{ sku, countedQuantity }]),
    );
    return isSaved;
  }

  return createStore<StockCountState>((setState, getState) => ({
    selectedSku: undefined,
    input: null,
    countedSkus: new Set(),

    changeText: (product, text) => setState({ input: text === '' ? null : { product, text } }),

    async saveCount(nextSku) {
      const { input } = getState();
      if (!input) {
        setState({ selectedSku: nextSku });
        return true;
      }
      const { data: countedQuantity, error } = quantityField.safeParse(input.text);
      if (error) {
        setState({ input: { ...input, error: error.issues[0]?.message } });
        return false;
      }

      // The field is cleared before the write ends, so that it never drops the next keystroke.
      setState({ input: null, selectedSku: nextSku });
      const { sku } = input.product;
      const isSaved = await writeCount(input.product, countedQuantity);
      if (isSaved) setState({ countedSkus: new Set(getState().countedSkus).add(sku) });
      else setState({ input, selectedSku: sku });
      return isSaved;
    },
  }));
}
