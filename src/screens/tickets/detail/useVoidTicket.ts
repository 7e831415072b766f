import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import type { Ticket } from '../../../domain/records';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { voidTicket } from '../../../storage/saleRepository';
import { describeVoid } from './ticketDetail.model';

/** Returns a function that asks for a confirmation and then voids the ticket. */
export function useVoidTicket(ticket: Ticket, paidCents: number): () => Promise<void> {
  const confirmAction = useConfirmation();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  return async () => {
    const isConfirmed = await confirmAction({
      title: `Void ticket ${ticket.number}?`,
      message: describeVoid(ticket, paidCents),
      confirmLabel: 'Void',
      cancelLabel: 'Keep ticket',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isSaved } = await writeLocally((transaction) => voidTicket(transaction, ticket.id));
    if (isSaved) showSnackbar(`Ticket ${ticket.number} voided`);
  };
}
