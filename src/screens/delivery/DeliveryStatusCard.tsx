import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';

import { postFillFromStock } from '../../api/deliveryApi';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { IconTile, Row } from '../../components/Row';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Ticket } from '../../domain/records';
import { useAccount } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTicketRequest } from '../../hooks/useTicketRequest';
import { createStylesHook } from '../../theme/themeContext';
import { ORDER_STATUS_TEXTS } from './delivery.model';

/** Renders nothing for a ticket without a delivery order. */
export function DeliveryStatusCard({ ticket }: { ticket: Ticket }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const status = ticket.deliveryOrderStatus;
  if (status === 'none') return null;
  const { badge, summary } = ORDER_STATUS_TEXTS[status];
  const isVoided = ticket.status === 'voided';
  return (
    <Card>
      <Row
        leading={!isNarrow && <IconTile icon={Truck} tone={badge.tone} />}
        title="Company delivery"
        subtitle={summary}
        trailing={<Badge {...badge} />}
      />
      {status === 'rejected' && (
        <Stack style={styles.details}>
          <Text>{ticket.deliveryRejectionReason}</Text>
          {!isVoided && <RejectionActions ticket={ticket} />}
        </Stack>
      )}
      {status !== 'rejected' && isVoided && (
        <Text variant="caption" color="warning" style={styles.details}>
          Voiding did not cancel this order. Contact the company to stop it.
        </Text>
      )}
    </Card>
  );
}

function RejectionActions({ ticket }: { ticket: Ticket }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { api } = useAccount();
  const confirmAction = useConfirmation();
  const showSnackbar = useSnackbar();
  const runRequest = useTicketRequest(ticket);

  const [fillFromStock, isFilling] = useExclusiveAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Fill from your stock?',
      message:
        "These products are taken from your stock. What you don't have on hand is owed to her and goes on To order.",
      confirmLabel: 'Take from stock',
    });
    const body = { ticketId: ticket.id, attempt: ticket.deliveryAttemptCount };
    if (isConfirmed && (await runRequest(() => postFillFromStock(api, body))))
      showSnackbar('Filled from your stock');
  });

  return (
    <Stack direction="row" gap="sm">
      <Button
        label="Fill from stock"
        variant="tonal"
        isCompact
        isLoading={isFilling}
        onPress={fillFromStock}
        style={styles.button}
      />
      <Button
        label="Resend"
        isCompact
        isDisabled={isFilling}
        onPress={() => navigation.navigate('DeliveryOrder', { ticketId: ticket.id })}
        style={styles.button}
      />
    </Stack>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  details: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  button: { flexGrow: 1, flexShrink: 1 },
}));
