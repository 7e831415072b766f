import { useState } from 'react';

import { Button } from '../../../components/Button';
import { EmptySectionCard } from '../../../components/EmptySectionCard';
import { StackHeader } from '../../../components/Headers';
import { QueryList } from '../../../components/QueryList';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useLocalQuery, usePagedQuery } from '../../../hooks/useLocalQuery';
import { useToday } from '../../../hooks/useToday';
import type { StackScreenProps } from '../../../navigation/routes';
import { getInventoryDetails, type InventoryDetails } from '../../../storage/inventoryRepository';
import { listStockHistory } from '../../../storage/stockHistoryRepository';
import { describeProduct } from '../inventory.model';
import { OrderQuantitySheet } from '../OrderQuantitySheet';
import { AdjustmentSheet } from './AdjustmentSheet';
import { HistoryRow } from './HistoryRow';
import { ItemOverview, type ItemSheet } from './ItemOverview';
import { ThresholdSheet } from './ThresholdSheet';

export function InventoryItemScreen({ route }: StackScreenProps<'InventoryItem'>) {
  const query = useLocalQuery(getInventoryDetails, route.params.sku);
  return (
    <QueryScreen title="Item" query={query}>
      {(item) => <ItemView key={item.sku} item={item} />}
    </QueryScreen>
  );
}

function ItemView({ item }: { item: InventoryDetails }) {
  const today = useToday();
  const history = usePagedQuery(listStockHistory, { sku: item.sku });
  const [sheet, setSheet] = useState<ItemSheet | null>(null);
  const overview = <ItemOverview item={item} onOpenSheet={setSheet} />;

  function renderSheet(openSheet: ItemSheet) {
    const props = { item, onClose: () => setSheet(null) };
    if (openSheet === 'threshold') return <ThresholdSheet {...props} />;
    if (openSheet === 'order') return <OrderQuantitySheet {...props} />;
    return <AdjustmentSheet mode={openSheet} {...props} />;
  }

  return (
    <Screen
      header={<StackHeader title={item.name} subtitle={describeProduct(item)} />}
      footer={<Button label="Set the count" onPress={() => setSheet('count')} />}
    >
      <QueryList
        source={history}
        listHeader={overview}
        getKey={({ movement }) => movement.id}
        renderItem={(entry) => <HistoryRow entry={entry} today={today} />}
        emptyView={
          <ScrollContent>
            {overview}
            <EmptySectionCard message="Sales, shipments and your own changes will appear here." />
          </ScrollContent>
        }
      />
      {sheet && renderSheet(sheet)}
    </Screen>
  );
}
