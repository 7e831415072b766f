import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { formatMoney } from '../../../domain/money';
import type { Ticket } from '../../../domain/records';
import { useGoBack } from '../../../hooks/useGoBack';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { deleteDraft } from '../../../storage/draftRepository';
import { getCustomerFirstName } from '../ticket.model';

export function DeleteDraftButton({ ticket, paidCents }: { ticket: Ticket; paidCents: number }) {
  const goBack = useGoBack();
  const confirmAction = useConfirmation();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete draft ${ticket.number}?`,
      message:
        paidCents > 0
          ? `${getCustomerFirstName(ticket)} has already paid ${formatMoney(paidCents)}. Deleting the draft does not refund it.`
          : 'It has not changed your stock or your sales. This cannot be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep draft',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isSaved } = await writeLocally((transaction) => deleteDraft(transaction, ticket.id));
    if (!isSaved) return;
    goBack();
    showSnackbar(`Draft ${ticket.number} deleted`);
  }

  return <Button label="Delete draft" variant="text" isCompact onPress={confirmDeletion} />;
}
