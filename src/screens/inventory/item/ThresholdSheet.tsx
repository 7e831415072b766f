import { INPUT_KINDS } from '../../../components/form/FormTextField';
import { ValueSheet } from '../../../components/form/ValueSheet';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { quantityField } from '../../../domain/formFields';
import { useServices } from '../../../hooks/appContext';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { InventoryEntry } from '../../../storage/stockLevelRepository';
import { updateInventoryItems } from '../../../storage/stockRepository';

export function ThresholdSheet({ item, onClose }: { item: InventoryEntry; onClose(): void }) {
  const { links, notifications } = useServices();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();

  async function requestAlertPermission(): Promise<void> {
    if ((await notifications.requestPermission()) === 'granted') return;
    showSnackbar('Saved. Notifications are off, so you will only see the Low badge.', {
      label: 'Settings',
      onPress: () => links.openSettings(),
    });
  }

  async function saveThreshold(lowThreshold: number): Promise<boolean> {
    const { isSaved } = await writeLocally((transaction) =>
      updateInventoryItems(transaction, [item.sku], { lowThreshold }),
    );
    if (isSaved) void requestAlertPermission();
    return isSaved;
  }

  return (
    <ValueSheet
      title="Low-stock alert"
      initialText={String(item.lowThreshold)}
      schema={quantityField}
      field={{
        label: 'Alert me at',
        hint: 'At this count or fewer it is marked Low and goes on your To order list.',
        ...INPUT_KINDS.integer,
      }}
      onSave={saveThreshold}
      onClose={onClose}
    />
  );
}
