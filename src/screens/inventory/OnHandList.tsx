import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { QueryList } from '../../components/QueryList';
import { usePagedQuery } from '../../hooks/useLocalQuery';
import { listInventory } from '../../storage/inventoryRepository';
import { InventoryRow } from './InventoryRow';

interface OnHandListProps {
  searchText: string;
  onClearSearch(): void;
}

export function OnHandList({ searchText, onClearSearch }: OnHandListProps) {
  const navigation = useNavigation();
  const items = usePagedQuery(listInventory, { scope: 'tracked', searchText });
  return (
    <QueryList
      source={items}
      hasFloatingButton
      getKey={({ sku }) => sku}
      getSectionTitle={({ category }) => category}
      renderItem={(item) => <InventoryRow item={item} />}
      onClearFilters={searchText ? onClearSearch : undefined}
      emptyView={
        <MessageView
          icon={Package}
          title="Nothing on your shelf yet"
          message="Count what you have, or scan the label on a new box."
        >
          <Button
            label="Start counting"
            variant="tonal"
            onPress={() => navigation.navigate('CountStock')}
          />
          <Button label="Scan label" onPress={() => navigation.navigate('Scanner')} />
        </MessageView>
      }
    />
  );
}
