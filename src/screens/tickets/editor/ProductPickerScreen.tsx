import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useState } from 'react';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { StackHeader } from '../../../components/Headers';
import { MessageView } from '../../../components/MessageView';
import { ProductImage } from '../../../components/ProductImage';
import { QueryList } from '../../../components/QueryList';
import { IconTile, Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { formatMoney } from '../../../domain/money';
import { formatProductName, getVariantLabel } from '../../../domain/productText';
import type { TicketLine } from '../../../domain/records';
import { formatCount, joinDetails } from '../../../domain/text';
import { changeLineQuantity, countItems } from '../../../domain/ticketDraft';
import { useServices } from '../../../hooks/appContext';
import { useLocalQuery, usePagedQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { StackScreenProps } from '../../../navigation/routes';
import { addProductToDraft, getTicketOrBlankDraft } from '../../../storage/draftRepository';
import { listSellableProducts, type StockedProduct } from '../../../storage/productRepository';
import { type EditDraft, useDraftEditor } from './useDraftEditor';

export function ProductPickerScreen({ navigation, route }: StackScreenProps<'ProductPicker'>) {
  const target = route.params;
  const { haptics } = useServices();
  const writeLocally = useLocalWrite();
  const editDraft = useDraftEditor(target);
  const [searchText, setSearchText] = useState('');
  const products = usePagedQuery(listSellableProducts, { searchText, isInStockOnly: false });
  const { data: draft } = useLocalQuery(getTicketOrBlankDraft, target);
  const itemCount = draft ? countItems(draft) : 0;

  const addProduct = useCallback(
    (product: StockedProduct) => {
      haptics.playEffect('selection');
      void writeLocally((transaction) => addProductToDraft(transaction, { target, product }));
    },
    [haptics, target, writeLocally],
  );

  return (
    <Screen
      header={
        <>
          <StackHeader title="Add products" subtitle={draft?.customerName} />
          <SearchField
            placeholder="Product, shade or item number"
            searchText={searchText}
            onSearch={setSearchText}
          />
        </>
      }
      footer={
        <Button
          label={joinDetails('Done', itemCount > 0 && formatCount(itemCount, 'item'))}
          onPress={navigation.goBack}
        />
      }
    >
      <QueryList
        source={products}
        getKey={({ sku }) => sku}
        getSectionTitle={({ category }) => category}
        renderItem={(product) => (
          <ProductOption
            product={product}
            line={draft?.lines.find(({ sku }) => sku === product.sku)}
            onAdd={addProduct}
            editDraft={editDraft}
          />
        )}
        onClearFilters={searchText ? () => setSearchText('') : undefined}
        emptyView={
          <MessageView
            icon={Package}
            title="No products yet"
            message="Your company's catalog appears here as soon as they publish it."
          />
        }
      />
    </Screen>
  );
}

interface ProductOptionProps {
  product: StockedProduct;
  line: TicketLine | undefined;
  onAdd(product: StockedProduct): void;
  editDraft: EditDraft;
}

const ProductOption = memo(function ProductOption({
  product,
  line,
  onAdd,
  editDraft,
}: ProductOptionProps) {
  const stockText = product.onHand > 0 ? `${product.onHand} on hand` : 'None on hand';
  return (
    <Card>
      <Row
        leading={<ProductImage product={product} />}
        title={product.name}
        subtitle={joinDetails(getVariantLabel(product), formatMoney(product.retailPriceCents))}
        aria-label={`Add ${formatProductName(product)}, ${formatMoney(product.retailPriceCents)}, ${stockText}`}
        onPress={() => onAdd(product)}
        trailing={!line && <IconTile icon={Plus} />}
        control={
          line && (
            <Stepper
              itemName={formatProductName(line)}
              value={line.quantity}
              onStep={(delta) => editDraft((draft) => changeLineQuantity(draft, line.id, delta))}
            />
          )
        }
      >
        <Stack direction="row">
          <Badge label={stockText} tone={product.onHand > 0 ? 'success' : 'neutral'} />
        </Stack>
      </Row>
    </Card>
  );
});
