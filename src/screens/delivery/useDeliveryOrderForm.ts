import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { postDeliveryOrder } from '../../api/deliveryApi';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { useSnackbar } from '../../components/SnackbarProvider';
import { toAddressInput } from '../../domain/formFields';
import type { Address, Customer, Ticket } from '../../domain/records';
import { useAccount } from '../../hooks/appContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useTicketRequest } from '../../hooks/useTicketRequest';
import { useToday } from '../../hooks/useToday';
import { updateCustomer } from '../../storage/customerRepository';
import { recordSentDraft } from '../../storage/deliveryFollowUpRepository';
import { deliveryFormSchema, describeOrder, type OrderPayment } from './delivery.model';
import { ORDER_SENT_MESSAGE, useCloseAfterOrder } from './useCloseAfterOrder';

export function useDeliveryOrderForm(ticket: Ticket, customer: Customer, payment: OrderPayment) {
  const { api } = useAccount();
  const today = useToday();
  const confirmAction = useConfirmation();
  const showSnackbar = useSnackbar();
  const writeLocally = useLocalWrite();
  const runRequest = useTicketRequest(ticket);
  // Fixed while the screen is open, so that a retry after a lost reply repeats the same attempt.
  const [attempt] = useState(ticket.deliveryAttemptCount + 1);
  const { control, handleSubmit, formState, reset } = useForm({
    defaultValues: { address: toAddressInput(customer.address) },
    resolver: zodResolver(deliveryFormSchema),
  });
  useDiscardGuard(formState.isDirty);
  useCloseAfterOrder(ticket, attempt);

  const [submitOrder, isSending] = useExclusiveAction(async (address: Address) => {
    const body = {
      ticketId: ticket.id,
      attempt,
      address,
      totalCents: ticket.totalCents,
      saleDate: today,
      paymentMethod: payment.method,
      paymentNote: payment.note,
    };
    if (await runRequest(() => postDeliveryOrder(api, body))) showSnackbar(ORDER_SENT_MESSAGE);
  });

  const sendOrder = handleSubmit(async ({ address }) => {
    const isConfirmed = await confirmAction({
      title: 'Send this order?',
      message: describeOrder(ticket, address, payment),
      confirmLabel: 'Send order',
    });
    if (!isConfirmed) return;
    const { isSaved } = await writeLocally(async (transaction) => {
      await updateCustomer(transaction, { customerId: customer.id, changes: { address } });
      if (ticket.status === 'draft') await recordSentDraft(transaction, ticket.id);
    });
    if (!isSaved) return;
    reset({ address });
    await submitOrder(address);
  });

  return { control, sendOrder, isSending };
}
