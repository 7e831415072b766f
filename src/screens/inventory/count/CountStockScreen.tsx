import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Package from 'lucide-react-native/icons/package';
import { type ComponentRef, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { MessageView } from '../../../components/MessageView';
import { QueryList } from '../../../components/QueryList';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { formatProductName } from '../../../domain/productText';
import { formatCount } from '../../../domain/text';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useLocalQuery, usePagedQuery } from '../../../hooks/useLocalQuery';
import {
  hasTrackedItems,
  type InventoryScope,
  listInventory,
} from '../../../storage/inventoryRepository';
import { formatOnHand, PRODUCT_SEARCH_PLACEHOLDER } from '../inventory.model';
import { CountRow } from './CountRow';
import { useStockCount } from './useStockCount';

const SCOPE_OPTIONS = [
  { value: 'tracked', label: 'My shelf' },
  { value: 'sellable', label: 'All products' },
] as const;

/** The next page loads when the selection is this close to the last loaded row. */
const PREFETCH_ROW_COUNT = 20;

export function CountStockScreen() {
  const query = useLocalQuery(hasTrackedItems);
  return (
    <QueryScreen title="Count stock" query={query}>
      {(hasItems) => <CountView initialScope={hasItems ? 'tracked' : 'sellable'} />}
    </QueryScreen>
  );
}

/** One input serves every row, so the number pad stays open while the list recycles its rows. */
function CountView({ initialScope }: { initialScope: InventoryScope }) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [scope, setScope] = useState(initialScope);
  const [searchText, setSearchText] = useState('');
  const source = usePagedQuery(listInventory, { scope, searchText });
  const products = source.query.data ?? [];
  const { product, input, countedSkus, changeText, saveCount } = useStockCount(products);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const releaseGuard = useDiscardGuard(input !== null);

  async function saveAndSelect(sku: string | undefined): Promise<boolean> {
    const isSaved = await saveCount(sku);
    // The focus may be in the search field, or nowhere yet.
    inputRef.current?.focus();
    return isSaved;
  }

  async function saveAndAdvance(): Promise<void> {
    const nextIndex = products.findIndex(({ sku }) => sku === product?.sku) + 1;
    if (nextIndex + PREFETCH_ROW_COUNT > products.length) source.loadNextPage();
    const nextProduct = products[nextIndex];
    const isSaved = await saveAndSelect((nextProduct ?? product)?.sku);
    if (isSaved && !nextProduct) showSnackbar('That was the last product in this list');
  }

  const [finishCount] = useExclusiveAction(async () => {
    if (!(await saveCount(product?.sku))) return;
    releaseGuard();
    navigation.goBack();
  });

  const subtitle =
    countedSkus.size > 0 ? `${formatCount(countedSkus.size, 'count')} saved` : 'Saves as you go';
  return (
    <Screen
      header={
        <>
          <StackHeader title="Count stock" subtitle={subtitle}>
            <IconButton
              icon={FileSpreadsheet}
              label="Import from a spreadsheet"
              onPress={() => navigation.navigate('SpreadsheetImport', { kind: 'stock' })}
            />
            <Button label="Done" variant="tonal" isCompact onPress={finishCount} />
          </StackHeader>
          <SearchField
            placeholder={PRODUCT_SEARCH_PLACEHOLDER}
            searchText={searchText}
            onSearch={setSearchText}
          />
        </>
      }
      footer={
        product && (
          <TextField
            ref={inputRef}
            label={`How many ${formatProductName(product)}?`}
            placeholder={`${formatOnHand(product.onHand)} now`}
            value={input?.text ?? ''}
            error={input?.error}
            onChangeText={changeText}
            inputMode="numeric"
            blurOnSubmit={false}
            onSubmitEditing={saveAndAdvance}
            control={<Button label="Next" isCompact onPress={saveAndAdvance} />}
          />
        )
      }
    >
      <QueryList
        source={source}
        visibleKey={product?.sku}
        listHeader={
          <SegmentedControl
            label="Products to count"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
        }
        getKey={({ sku }) => sku}
        getSectionTitle={({ category }) => category}
        renderItem={(item) => (
          <CountRow
            product={item}
            isSelected={item.sku === product?.sku}
            isCounted={countedSkus.has(item.sku)}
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
