import Package from 'lucide-react-native/icons/package';
import { type ComponentRef, useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { MessageView } from '../../../components/MessageView';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { usePagedQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { StackScreenProps } from '../../../navigation/routes';
import { listInventory } from '../../../storage/inventoryRepository';
import { PRODUCT_SEARCH_PLACEHOLDER } from '../inventory.model';
import { CountField } from './CountField';
import { CountHeader } from './CountHeader';
import { CountRow } from './CountRow';
import { createStockCountStore } from './stockCountStore';

const SCOPE_OPTIONS = [
  { value: 'tracked', label: 'My shelf' },
  { value: 'sellable', label: 'All products' },
] as const;

/** The next page loads when the selection is this close to the last loaded row. */
const PREFETCH_ROW_COUNT = 20;

export function CountStockScreen({ route }: StackScreenProps<'CountStock'>) {
  const showSnackbar = useSnackbar();
  const writeLocally = useLocalWrite();
  const [store] = useState(() => createStockCountStore(writeLocally));
  const [scope, setScope] = useState(route.params?.scope ?? 'sellable');
  const [searchText, setSearchText] = useState('');
  const source = usePagedQuery(listInventory, { scope, searchText });
  const products = source.query.data ?? [];
  const product = useStore(
    store,
    ({ input, selectedSku }) =>
      input?.product ?? products.find(({ sku }) => sku === selectedSku) ?? products[0],
  );
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  const saveAndSelect = useCallback(
    (sku: string | undefined) => {
      // The focus may be in the search field, or nowhere yet.
      inputRef.current?.focus();
      return store.getState().saveCount(sku);
    },
    [store],
  );

  async function saveAndAdvance(): Promise<void> {
    const nextIndex = products.findIndex(({ sku }) => sku === product?.sku) + 1;
    if (nextIndex + PREFETCH_ROW_COUNT > products.length) source.loadNextPage();
    const nextProduct = products[nextIndex];
    const isSaved = await saveAndSelect((nextProduct ?? product)?.sku);
    if (isSaved && !nextProduct) showSnackbar('That was the last product in this list');
  }

  const scopeControl = (
    <SegmentedControl
      label="Products to count"
      options={SCOPE_OPTIONS}
      value={scope}
      onChange={setScope}
    />
  );
  return (
    <Screen
      header={
        <>
          <CountHeader store={store} />
          <SearchField
            placeholder={PRODUCT_SEARCH_PLACEHOLDER}
            searchText={searchText}
            onSearch={setSearchText}
          />
          {/* A list without a match has no header, and the product may be in the other scope. */}
          {searchText !== '' && products.length === 0 && scopeControl}
        </>
      }
      footer={
        product && (
          <CountField ref={inputRef} store={store} product={product} onNext={saveAndAdvance} />
        )
      }
    >
      <QueryList
        source={source}
        visibleKey={product?.sku}
        listHeader={scopeControl}
        getKey={({ sku }) => sku}
        getSectionTitle={({ category }) => category}
        renderItem={(item) => (
          <CountRow
            product={item}
            isSelected={item.sku === product?.sku}
            store={store}
            onSelect={saveAndSelect}
          />
        )}
        onClearFilters={searchText ? () => setSearchText('') : undefined}
        emptyView={
          <MessageView
            icon={Package}
            title="Nothing to count here"
            message="You can count any product in your company's catalog."
          >
            {scope === 'tracked' && (
              <Button label="Show all products" onPress={() => setScope('sellable')} />
            )}
          </MessageView>
        }
      />
    </Screen>
  );
}
