import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { useSnackbar } from '../../../components/SnackbarProvider';
import type { Ticket } from '../../../domain/records';
import { useServices } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { StackRoutes } from '../../../navigation/routes';
import { completeTicketAsStored } from '../../../storage/saleRepository';
import { DEFAULT_PAYMENT_METHOD } from '../ticket.model';

/**
 * Returns the function that completes the draft. The editor closes when its ticket stops being a
 * draft, whether by that function, another device or a delivery order.
 */
export function useCheckout(ticket: Ticket): () => Promise<void> {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const { haptics } = useServices();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const { id: ticketId, number, status, deliveryOrderStatus } = ticket;

  const [completeSale, isCompleting] = useExclusiveAction(async () => {
    // The stored draft has the method that she tapped last, even if it is not rendered yet.
    const { isSaved } = await writeLocally((transaction) =>
      completeTicketAsStored(transaction, { ticketId, defaultMethod: DEFAULT_PAYMENT_METHOD }),
    );
    if (!isSaved || !navigation.isFocused()) return;
    haptics.playEffect('success');
    navigation.replace('SaleComplete', { ticketId });
  });

  useEffect(() => {
    if (status === 'draft' || isCompleting || !navigation.isFocused()) return;
    navigation.replace('TicketDetail', { ticketId });
    if (deliveryOrderStatus === 'none') {
      showSnackbar(`Ticket ${number} was ${status} on another device.`);
    }
  }, [deliveryOrderStatus, isCompleting, navigation, number, showSnackbar, status, ticketId]);

  return completeSale;
}
