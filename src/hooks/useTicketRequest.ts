import { useSnackbar } from '../components/SnackbarProvider';
import type { Ticket } from '../domain/records';
import { describeRequestError } from '../sync/onlineRequest';
import { runTicketRequest } from '../sync/ticketRequest';
import { useAccount } from './appContext';

/** Returns a function that runs a ticket request, shows its failure and resolves to its success. */
export function useTicketRequest(
  ticket: Ticket,
): (sendRequest: () => Promise<void>) => Promise<boolean> {
  const account = useAccount();
  const showSnackbar = useSnackbar();
  return async (sendRequest) => {
    try {
      await runTicketRequest(account, ticket, sendRequest);
      return true;
    } catch (error) {
      showSnackbar(describeRequestError(error));
      return false;
    }
  };
}
