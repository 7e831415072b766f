import Trash from 'lucide-react-native/icons/trash';

import { RowGroup } from '../../../components/Card';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { formatRelativeDate, toLocalDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import type { Payment } from '../../../domain/records';
import { capitalizeText, joinDetails } from '../../../domain/text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { useToday } from '../../../hooks/useToday';
import { deletePayment } from '../../../storage/paymentRepository';
import { PaymentMethodTile } from '../PaymentMethodTile';
import { CHECKOUT_METHOD_LABELS } from '../ticket.model';

export function PaymentSection({ payments }: { payments: Payment[] }) {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const confirmAction = useConfirmation();
  const writeLocally = useLocalWrite();

  async function removePayment({ id, amountCents }: Payment): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove the ${formatMoney(amountCents)} payment?`,
      message: 'This corrects your records. It does not send any money back.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await writeLocally((transaction) => deletePayment(transaction, id));
  }

  return (
    <>
      <SectionTitle title="Payments" />
      <RowGroup>
        {payments.map((payment) => (
          <Row
            key={payment.id}
            leading={!isNarrow && <PaymentMethodTile method={payment.method} />}
            title={joinDetails(CHECKOUT_METHOD_LABELS[payment.method], payment.note)}
            subtitle={capitalizeText(formatRelativeDate(toLocalDate(payment.paidAt), today))}
            trailing={<Text variant="amount">{formatMoney(payment.amountCents)}</Text>}
            control={
              <IconButton
                icon={Trash}
                label={`Remove the ${formatMoney(payment.amountCents)} payment`}
                variant="plain"
                onPress={() => removePayment(payment)}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
