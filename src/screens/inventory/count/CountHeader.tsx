import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { formatCount } from '../../../domain/text';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useGoBack } from '../../../hooks/useGoBack';
import type { StockCountStore } from './stockCountStore';

export function CountHeader({ store }: { store: StockCountStore }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const savedCount = useStore(store, ({ countedSkus }) => countedSkus.size);
  const [finishCount] = useExclusiveAction(async () => {
    const { saveCount, selectedSku } = store.getState();
    if (await saveCount(selectedSku)) goBack();
  });
  return (
    <StackHeader
      title="Count stock"
      subtitle={savedCount > 0 ? `${formatCount(savedCount, 'count')} saved` : 'Saves as you go'}
    >
      <IconButton
        icon={FileSpreadsheet}
        label="Import from a spreadsheet"
        onPress={() => navigation.navigate('SpreadsheetImport', { kind: 'stock' })}
      />
      <Button label="Done" variant="tonal" isCompact onPress={finishCount} />
    </StackHeader>
  );
}
