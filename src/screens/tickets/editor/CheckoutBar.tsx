import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { Stack } from '../../../components/Stack';
import { formatMoney } from '../../../domain/money';
import type { CheckoutMethod, Ticket } from '../../../domain/records';
import { getDiscountError } from '../../../domain/ticketDraft';
import { useServices } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { StackRoutes } from '../../../navigation/routes';
import { completeTicket, requireTicket } from '../../../storage/saleRepository';
import { CHECKOUT_METHOD_LABELS } from '../ticket.model';
import type { EditDraft } from './useDraftEditor';

const DEFAULT_METHOD = 'cash';
const METHOD_OPTIONS = Object.entries(CHECKOUT_METHOD_LABELS).map(([value, label]) => ({
  value: value as CheckoutMethod,
  label,
}));

export function CheckoutBar({ ticket, editDraft }: { ticket: Ticket; editDraft: EditDraft }) {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const { haptics } = useServices();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const ticketId = ticket.id;

  const [completeSale] = useExclusiveAction(async () => {
    const { isSaved } = await writeLocally(async (transaction) => {
      // The stored draft has the method that she tapped last, even if it is not rendered yet.
      const { paymentMethod } = await requireTicket(transaction, ticketId);
      await completeTicket(transaction, { ticketId, method: paymentMethod ?? DEFAULT_METHOD });
    });
    if (!isSaved) return;
    haptics.playEffect('success');
    navigation.replace('SaleComplete', { ticketId });
  });

  function closeDraft(): void {
    navigation.goBack();
    showSnackbar(`Draft ${ticket.number} saved`);
  }

  return (
    <>
      <SegmentedControl
        label="Payment method"
        options={METHOD_OPTIONS}
        value={ticket.paymentMethod ?? DEFAULT_METHOD}
        onChange={(paymentMethod) => editDraft((draft) => ({ ...draft, paymentMethod }))}
      />
      <Stack direction="row" gap="sm">
        <Button label="Save draft" variant="tonal" onPress={closeDraft} />
        <Button
          label={`Complete · ${formatMoney(ticket.totalCents)}`}
          isDisabled={getDiscountError(ticket) !== null}
          onPress={completeSale}
          style={styles.completeButton}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ completeButton: { flex: 1 } });
