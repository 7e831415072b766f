import PackageSearch from 'lucide-react-native/icons/package-search';
import { useEffect, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { MessageView } from '../../../components/MessageView';
import { QueryList } from '../../../components/QueryList';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { Ticket } from '../../../domain/records';
import { formatCount, joinDetails } from '../../../domain/text';
import { countItems } from '../../../domain/ticketDraft';
import { useGoBack } from '../../../hooks/useGoBack';
import { useLocalQuery, usePagedQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import type { Reader } from '../../../storage/database';
import { type DraftTarget, getTicketOrBlankDraft } from '../../../storage/draftRepository';
import { listSellableProducts } from '../../../storage/productRepository';
import { EmptyCatalogView } from '../../catalog/EmptyCatalogView';
import { PRODUCT_SEARCH_PLACEHOLDER } from '../../inventory/inventory.model';
import { PickerProductRow } from './PickerProductRow';
import { useAddProduct } from './useAddProduct';
import { useDraftEditor } from './useDraftEditor';

const SCOPE_OPTIONS = [
  { value: true, label: 'In stock' },
  { value: false, label: 'All' },
];

interface PickerData {
  draft: Ticket;
  hasStock: boolean;
}

async function loadPickerData(reader: Reader, target: DraftTarget): Promise<PickerData | null> {
  const draft = await getTicketOrBlankDraft(reader, target);
  const firstInStock = { searchText: '', isInStockOnly: true, limit: 1 };
  return (
    draft && { draft, hasStock: (await listSellableProducts(reader, firstInStock)).length > 0 }
  );
}

export function ProductPickerScreen({ navigation, route }: StackScreenProps<'ProductPicker'>) {
  const query = useLocalQuery(loadPickerData, route.params);
  const status = query.data?.draft.status ?? 'draft';
  useEffect(() => {
    if (status !== 'draft' && navigation.isFocused()) navigation.goBack();
  }, [navigation, status]);
  return (
    <QueryScreen title="Add products" query={query}>
      {(data) => <ProductPicker {...data} target={route.params} />}
    </QueryScreen>
  );
}

function ProductPicker({ target, draft, hasStock }: PickerData & { target: DraftTarget }) {
  const goBack = useGoBack();
  const editDraft = useDraftEditor(target);
  const addProduct = useAddProduct(target);
  const [searchText, setSearchText] = useState('');
  const [isInStockOnly, setIsInStockOnly] = useState(hasStock);
  const products = usePagedQuery(listSellableProducts, { searchText, isInStockOnly });
  const itemCount = countItems(draft);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  return (
    <Screen
      header={
        <>
          {/* On a small phone the title would take the height of one result above the keyboard. */}
          {!isKeyboardVisible && <StackHeader title="Add products" subtitle={draft.customerName} />}
          <SearchField
            placeholder={PRODUCT_SEARCH_PLACEHOLDER}
            searchText={searchText}
            onSearch={setSearchText}
          />
          <SegmentedControl
            label="Products to show"
            options={SCOPE_OPTIONS}
            value={isInStockOnly}
            onChange={setIsInStockOnly}
          />
        </>
      }
      footer={
        <Button
          label={joinDetails('Done', itemCount > 0 && formatCount(itemCount, 'item'))}
          onPress={goBack}
        />
      }
    >
      <QueryList
        source={products}
        getKey={({ sku }) => sku}
        getSectionTitle={({ category }) => category}
        renderItem={(product) => (
          <PickerProductRow
            product={product}
            line={draft.lines.find(({ sku }) => sku === product.sku)}
            onAdd={addProduct}
            editDraft={editDraft}
          />
        )}
        onClearFilters={searchText && !isInStockOnly ? () => setSearchText('') : undefined}
        emptyView={
          isInStockOnly ? (
            <MessageView
              icon={PackageSearch}
              title={searchText ? 'Not in your stock' : 'Nothing in stock'}
              message="You can still sell it now and hand it over when it arrives."
            >
              <Button
                label="Look in all products"
                variant="tonal"
                onPress={() => setIsInStockOnly(false)}
              />
            </MessageView>
          ) : (
            <EmptyCatalogView />
          )
        }
      />
    </Screen>
  );
}
