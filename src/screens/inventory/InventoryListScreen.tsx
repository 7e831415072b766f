import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';

import { TabHeader } from '../../components/Headers';
import { MessageView } from '../../components/MessageView';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { formatCompactMoney } from '../../domain/money';
import { formatCount } from '../../domain/text';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';
import { listInventory, summarizeInventory } from '../../storage/inventoryRepository';
import { InventoryRow } from './InventoryRow';

export function InventoryListScreen() {
  const [searchText, setSearchText] = useState('');
  const items = usePagedQuery(listInventory, { searchText });
  const { data: summary } = useLocalQuery(summarizeInventory);
  const subtitle =
    summary &&
    `${formatCount(summary.unitCount, 'item')} · ${formatCompactMoney(summary.retailValueCents)} at retail`;

  return (
    <Screen
      header={
        <>
          <TabHeader title="Inventory" subtitle={subtitle} />
          <OfflineBanner />
          <SearchField
            placeholder="Product, shade or item number"
            searchText={searchText}
            onSearch={setSearchText}
          />
        </>
      }
    >
      <QueryList
        source={items}
        getKey={({ sku }) => sku}
        getSectionTitle={({ category }) => category}
        renderItem={(item) => <InventoryRow item={item} />}
        onClearFilters={searchText ? () => setSearchText('') : undefined}
        emptyView={
          <MessageView
            icon={Package}
            title="Nothing on your shelf yet"
            message="The products you stock appear here with their counts."
          />
        }
      />
    </Screen>
  );
}
