import { useCallback } from 'react';

import type { Product } from '../../../domain/records';
import { useServices } from '../../../hooks/appContext';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { addProductToDraft, type DraftTarget } from '../../../storage/draftRepository';

/** Returns a function that adds one unit of a product to the draft. */
export function useAddProduct(target: DraftTarget): (product: Product) => void {
  const { haptics } = useServices();
  const writeLocally = useLocalWrite();
  return useCallback(
    (product) => {
      haptics.playEffect('selection');
      void writeLocally((transaction) => addProductToDraft(transaction, { target, product }));
    },
    [haptics, target, writeLocally],
  );
}
