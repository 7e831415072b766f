import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { FloatingButton } from '../../components/FloatingButton';
import { TabHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { ReadErrorView } from '../../components/MessageView';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonRows } from '../../components/SkeletonRows';
import { formatCompactMoney } from '../../domain/money';
import { formatCount, formatInteger, joinDetails } from '../../domain/text';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { TabScreenProps } from '../../navigation/routes';
import { summarizeInventory } from '../../storage/inventoryRepository';
import { PRODUCT_SEARCH_PLACEHOLDER } from './inventory.model';
import { OnHandList } from './OnHandList';
import { OrderList } from './OrderList';
import { useOrderListSharing } from './useOrderListSharing';

export function InventoryListScreen({ navigation, route }: TabScreenProps<'Inventory'>) {
  const view = route.params?.view ?? 'onHand';
  const [searchText, setSearchText] = useState('');
  const { data: summary, isError, refetch } = useLocalQuery(summarizeInventory);
  const orderSkus = summary?.orderSkus ?? [];
  const hasItems = summary?.trackedCount !== 0;
  const shareOrderList = useOrderListSharing(orderSkus);
  const subtitle =
    summary &&
    `${formatCount(summary.unitCount, 'item')} · ${formatCompactMoney(summary.retailValueCents)} at retail`;
  const orderLabel = joinDetails(
    'To order',
    orderSkus.length > 0 && formatInteger(orderSkus.length),
  );

  function renderList() {
    if (isError) return <ReadErrorView onRetry={refetch} />;
    if (view === 'toOrder') return summary ? <OrderList skus={orderSkus} /> : <SkeletonRows />;
    return (
      <OnHandList searchText={hasItems ? searchText : ''} onClearSearch={() => setSearchText('')} />
    );
  }

  return (
    <Screen
      header={
        <>
          <TabHeader title="Inventory" subtitle={subtitle}>
            {view === 'onHand' ? (
              <IconButton
                icon={ClipboardList}
                label="Count stock"
                isDisabled={!summary}
                onPress={() =>
                  navigation.navigate('CountStock', {
                    scope: summary?.trackedCount ? 'tracked' : 'sellable',
                  })
                }
              />
            ) : (
              <IconButton
                icon={Share}
                label="Share order list"
                isDisabled={orderSkus.length === 0}
                onPress={shareOrderList}
              />
            )}
            <IconButton
              icon={Plus}
              label="Add product"
              onPress={() =>
                navigation.navigate(view === 'onHand' ? 'AddInventoryItem' : 'Catalog')
              }
            />
          </TabHeader>
          <OfflineBanner />
          <SegmentedControl<typeof view>
            label="List"
            options={[
              { value: 'onHand', label: 'On hand' },
              { value: 'toOrder', label: orderLabel },
            ]}
            value={view}
            onChange={(nextView) => navigation.setParams({ view: nextView })}
          />
          {view === 'onHand' && hasItems && (
            <SearchField
              placeholder={PRODUCT_SEARCH_PLACEHOLDER}
              searchText={searchText}
              onSearch={setSearchText}
            />
          )}
        </>
      }
    >
      {renderList()}
      {/* An empty list has the button among its own actions, which this one would cover. */}
      {summary && (view === 'onHand' ? hasItems : orderSkus.length > 0) && (
        <FloatingButton
          label="Scan label"
          icon={ScanBarcode}
          onPress={() => navigation.navigate('Scanner')}
        />
      )}
    </Screen>
  );
}
