import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { type CustomerReorder, setReorderDismissal } from '../../storage/reorderRepository';
import { CustomerActionRows } from '../reminders/CustomerActionRows';
import { buildReorderMessage } from '../reminders/textTemplates';
import { describeReorderReason } from './today.model';

interface ReorderSheetProps {
  reorder: CustomerReorder;
  today: string;
  senderName: string;
  onClose(): void;
}

export function ReorderSheet({ reorder, today, senderName, onClose }: ReorderSheetProps) {
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const { customer, customerId, productName } = reorder;

  function saveDismissal(dismissedOn: string | null) {
    return writeLocally((transaction) =>
      setReorderDismissal(transaction, { customerId, dismissedOn }),
    );
  }

  async function dismissSuggestion(): Promise<void> {
    onClose();
    if (!(await saveDismissal(today)).isSaved) return;
    showSnackbar('Suggestion dismissed', {
      label: 'Undo',
      onPress: () => void saveDismissal(reorder.dismissedOn),
    });
  }

  return (
    <Sheet
      title={`Due to reorder ${productName}`}
      subtitle={describeReorderReason(reorder)}
      onClose={onClose}
      footer={<Button label="Dismiss suggestion" variant="tonal" onPress={dismissSuggestion} />}
    >
      <CustomerActionRows
        customer={customer}
        message={buildReorderMessage(productName, customer.firstName, senderName)}
        onClose={onClose}
      />
    </Sheet>
  );
}
