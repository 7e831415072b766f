import { memo } from 'react';

import { ScrollRow } from '../../../components/Chip';
import { ProductTile } from '../../../components/ProductTile';
import { SectionTitle } from '../../../components/SectionTitle';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { formatProductName } from '../../../domain/productText';
import { useServices } from '../../../hooks/appContext';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { repeatLastOrder } from '../../../storage/draftCopyRepository';
import type { DraftTarget } from '../../../storage/draftRepository';
import type { Suggestions } from '../../../storage/purchaseHistoryRepository';
import { describeOmittedLines } from '../ticket.model';
import { useAddProduct } from './useAddProduct';

interface SuggestionStripProps {
  target: DraftTarget;
  suggestions: Suggestions;
}

export const SuggestionStrip = memo(function SuggestionStrip({
  target,
  suggestions,
}: SuggestionStripProps) {
  const { haptics } = useServices();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const addProduct = useAddProduct(target);

  async function addLastOrder(): Promise<void> {
    haptics.playEffect('selection');
    const result = await writeLocally((transaction) => repeatLastOrder(transaction, target));
    if (result.isSaved && result.value.omittedLineCount > 0) {
      showSnackbar(describeOmittedLines(result.value.omittedLineCount));
    }
  }

  return (
    <>
      {suggestions.kind === 'purchaseHistory' ? (
        <SectionTitle
          title="Bought before"
          action={{ label: 'Repeat last order', onPress: addLastOrder }}
        />
      ) : (
        <SectionTitle title="Best sellers in stock" />
      )}
      <ScrollRow>
        {suggestions.products.map((product) => (
          <ProductTile
            key={product.sku}
            product={product}
            accessibilityLabel={`Add ${formatProductName(product)}`}
            onPress={() => addProduct(product)}
          />
        ))}
      </ScrollRow>
    </>
  );
});
