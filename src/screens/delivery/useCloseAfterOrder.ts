import { useEffect, useEffectEvent } from 'react';

import { useSnackbar } from '../../components/SnackbarProvider';
import type { Ticket } from '../../domain/records';
import { useGoBack } from '../../hooks/useGoBack';

export const ORDER_SENT_MESSAGE = 'Sent to the company';

/** Closes the screen when a pull shows `attempt`, whether or not its own reply arrived. */
export function useCloseAfterOrder(ticket: Ticket, attempt: number): void {
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const isSubmitted = ticket.deliveryAttemptCount >= attempt;

  const closeScreen = useEffectEvent(() => {
    showSnackbar(ORDER_SENT_MESSAGE);
    goBack();
  });

  useEffect(() => {
    if (isSubmitted) closeScreen();
  }, [isSubmitted]);
}
