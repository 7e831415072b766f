import { StackActions, useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../../components/Button';
import { Stack } from '../../../components/Stack';
import type { Ticket } from '../../../domain/records';
import { useGoBack } from '../../../hooks/useGoBack';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { TicketSummary } from '../../../storage/ticketRepository';
import { SPACING } from '../../../theme/theme';
import { useStartTicket } from '../useStartTicket';

interface NextSaleBarProps {
  ticket: Ticket;
  nextWebOrder: TicketSummary | undefined;
}

/** Continues with the next guest, or with the next web order after a web order. */
export function NextSaleBar({ ticket, nextWebOrder }: NextSaleBarProps) {
  const navigation = useNavigation();
  const startTicket = useStartTicket('replace');

  function dispatchOnce(action: Parameters<typeof navigation.dispatch>[0]): void {
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  if (ticket.source === 'app') {
    const startNextTicket = () => startTicket({ taxRatePpm: ticket.taxRatePpm });
    return <DoneAndNextButtons label="Next guest" icon={UserRoundPlus} onPress={startNextTicket} />;
  }
  if (nextWebOrder) {
    const target = { ticketId: nextWebOrder.id, customerId: nextWebOrder.customerId };
    const openNextOrder = () => dispatchOnce(StackActions.replace('TicketEditor', target));
    return <DoneAndNextButtons label="Next order" icon={Globe} onPress={openNextOrder} />;
  }
  // Going back one screen would show the empty list of waiting web orders.
  return <Button label="Done" onPress={() => dispatchOnce(StackActions.popToTop())} />;
}

function DoneAndNextButtons(nextButtonProps: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const goBack = useGoBack();
  const isNarrow = useIsNarrow();
  return (
    <Stack direction="row" gap="sm">
      <Button
        label="Done"
        variant="tonal"
        onPress={goBack}
        style={isNarrow ? styles.narrowButton : styles.button}
      />
      <Button {...nextButtonProps} style={styles.button} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  narrowButton: { paddingHorizontal: SPACING.xl },
});
