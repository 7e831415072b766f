import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';

import { Card } from '../../components/Card';
import { INPUT_KINDS } from '../../components/form/FormTextField';
import { ValueSheet } from '../../components/form/ValueSheet';
import { StackHeader } from '../../components/Headers';
import { MessageView } from '../../components/MessageView';
import { ProductImage } from '../../components/ProductImage';
import { QueryList } from '../../components/QueryList';
import { IconTile, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useSnackbar } from '../../components/SnackbarProvider';
import { quantityField } from '../../domain/formFields';
import { formatProductName } from '../../domain/productText';
import { usePagedQuery } from '../../hooks/useLocalQuery';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { listInventory } from '../../storage/inventoryRepository';
import type { InventoryEntry } from '../../storage/stockLevelRepository';
import { adjustStock } from '../../storage/stockRepository';
import { describeProduct, PRODUCT_SEARCH_PLACEHOLDER } from './inventory.model';

export function AddInventoryItemScreen() {
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const [searchText, setSearchText] = useState('');
  const [selectedProduct, setSelectedProduct] = useState<InventoryEntry | null>(null);
  const products = usePagedQuery(listInventory, { scope: 'untracked', searchText });

  async function addItem(product: InventoryEntry, countedQuantity: number): Promise<boolean> {
    const { isSaved } = await writeLocally((transaction) =>
      adjustStock(transaction, [{ sku: product.sku, countedQuantity }]),
    );
    if (isSaved) showSnackbar(`${formatProductName(product)} added`);
    return isSaved;
  }

  return (
    <Screen
      header={
        <>
          <StackHeader isClose title="Add to inventory" subtitle="Products not on your shelf yet" />
          <SearchField
            placeholder={PRODUCT_SEARCH_PLACEHOLDER}
            searchText={searchText}
            onSearch={setSearchText}
          />
        </>
      }
    >
      <QueryList
        source={products}
        getKey={({ sku }) => sku}
        getSectionTitle={({ category }) => category}
        renderItem={(product) => <UntrackedRow product={product} onSelect={setSelectedProduct} />}
        onClearFilters={searchText ? () => setSearchText('') : undefined}
        emptyView={
          <MessageView
            icon={PackageCheck}
            title="Nothing left to add"
            message="New products appear here as soon as your company publishes them."
          />
        }
      />
      {selectedProduct && (
        <ValueSheet
          title={formatProductName(selectedProduct)}
          initialText={String(selectedProduct.onHand || 1)}
          schema={quantityField}
          field={{ label: 'How many do you have?', ...INPUT_KINDS.integer }}
          onSave={(quantity) => addItem(selectedProduct, quantity)}
          onClose={() => setSelectedProduct(null)}
        />
      )}
    </Screen>
  );
}

interface UntrackedRowProps {
  product: InventoryEntry;
  onSelect(product: InventoryEntry): void;
}

const UntrackedRow = memo(function UntrackedRow({ product, onSelect }: UntrackedRowProps) {
  return (
    <Card>
      <Row
        leading={<ProductImage product={product} />}
        title={product.name}
        subtitle={describeProduct(product)}
        aria-label={`Add ${formatProductName(product)}`}
        onPress={() => onSelect(product)}
        trailing={<IconTile icon={Plus} />}
      />
    </Card>
  );
});
