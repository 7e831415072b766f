import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { FormTextField, INPUT_KINDS } from '../../../components/form/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { formatMoney, formatMoneyInput } from '../../../domain/money';
import type { PaymentMethod, Ticket } from '../../../domain/records';
import { useServices } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { getLastPayment, recordPayment } from '../../../storage/paymentRepository';
import { createPaymentSchema } from '../paymentFields';
import {
  DEFAULT_PAYMENT_METHOD,
  getCustomerFirstName,
  PAYMENT_METHOD_OPTIONS,
} from '../ticket.model';

interface PaymentSheetProps {
  ticket: Ticket;
  balanceDueCents: number;
  onClose(): void;
}

export function PaymentSheet({ ticket, balanceDueCents, onClose }: PaymentSheetProps) {
  const { haptics } = useServices();
  const writeLocally = useLocalWrite();
  const { data: lastPayment } = useLocalQuery(getLastPayment, ticket.customerId);
  const [chosenMethod, setChosenMethod] = useState<PaymentMethod>();
  const method = chosenMethod ?? lastPayment?.method ?? DEFAULT_PAYMENT_METHOD;
  const { control, handleSubmit } = useForm({
    defaultValues: { amountCents: formatMoneyInput(balanceDueCents), note: '' },
    resolver: zodResolver(createPaymentSchema(balanceDueCents)),
  });

  const [savePayment] = useExclusiveAction(
    handleSubmit(async (values) => {
      const { isSaved } = await writeLocally((transaction) =>
        recordPayment(transaction, { ...values, ticketId: ticket.id, method }),
      );
      if (!isSaved) return;
      haptics.playEffect('success');
      onClose();
    }),
  );

  return (
    <Sheet
      title="Record payment"
      subtitle={`${getCustomerFirstName(ticket)} owes ${formatMoney(balanceDueCents)} on this ticket`}
      onClose={onClose}
      footer={<Button label="Save payment" onPress={savePayment} />}
    >
      <SegmentedControl
        label="Payment method"
        options={PAYMENT_METHOD_OPTIONS}
        value={method}
        onChange={setChosenMethod}
      />
      <FormTextField
        formControl={control}
        name="amountCents"
        label="Amount"
        {...INPUT_KINDS.money}
      />
      <FormTextField
        formControl={control}
        name="note"
        label="Note (optional)"
        placeholder="Venmo, check number"
        onSubmit={savePayment}
      />
    </Sheet>
  );
}
