import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { useServices } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import type { StackRoutes } from '../../navigation/routes';
import { addSkuToDraft } from '../../storage/draftRepository';

export interface NewTicketOptions {
  /** Without it, the customer choice opens first. */
  customerId?: string;
  /** The product of the first line. */
  sku?: string;
  taxRatePpm?: number;
}

/** Returns a function that opens a new ticket above this screen, or in place of it. */
export function useStartTicket(
  action: 'push' | 'replace' = 'push',
): (options?: NewTicketOptions) => Promise<void> {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const { createId } = useServices();
  const writeLocally = useLocalWrite();

  const [startTicket] = useExclusiveAction(async (options?: NewTicketOptions) => {
    const { customerId, sku, taxRatePpm } = options ?? {};
    // The first tap of a double tap has already taken the focus from this screen.
    if (!navigation.isFocused()) return;
    if (!customerId) return navigation[action]('TicketCustomer', { sku, taxRatePpm });

    const target = { ticketId: createId(), customerId, taxRatePpm };
    if (sku) await writeLocally((transaction) => addSkuToDraft(transaction, { target, sku }));
    navigation[action]('TicketEditor', target);
  });
  return startTicket;
}
