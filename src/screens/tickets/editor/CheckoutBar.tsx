import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ValueSheet } from '../../../components/form/ValueSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { Stack } from '../../../components/Stack';
import { formatMoney } from '../../../domain/money';
import type { Ticket } from '../../../domain/records';
import { isPrepaidWebOrder } from '../../../domain/ticketBalance';
import { getDiscountError } from '../../../domain/ticketDraft';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { paymentNoteField } from '../paymentFields';
import { CHECKOUT_METHOD_OPTIONS, DEFAULT_PAYMENT_METHOD } from '../ticket.model';
import type { EditDraft } from './useDraftEditor';

interface PaymentChoiceProps {
  ticket: Ticket;
  editDraft: EditDraft;
}

interface CheckoutBarProps extends PaymentChoiceProps {
  paidCents: number;
  onComplete(): void;
}

export function CheckoutBar({ ticket, paidCents, editDraft, onComplete }: CheckoutBarProps) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isNarrow = useIsNarrow();
  const isPaid = paidCents > 0 && paidCents >= ticket.totalCents;

  function closeDraft(): void {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    showSnackbar(`Draft ${ticket.number} saved`);
  }

  return (
    <>
      {!isPaid && <PaymentChoice ticket={ticket} editDraft={editDraft} />}
      <Stack direction="row" gap="sm">
        {!isPrepaidWebOrder(ticket, paidCents) && (
          <Button
            label={isNarrow ? 'Save' : 'Save draft'}
            accessibilityLabel="Save draft"
            variant="tonal"
            onPress={closeDraft}
          />
        )}
        <Stack flex={1}>
          <Button
            label={`Complete · ${isPaid ? 'Paid' : formatMoney(ticket.totalCents - paidCents)}`}
            isDisabled={getDiscountError(ticket) !== null}
            onPress={onComplete}
          />
        </Stack>
      </Stack>
    </>
  );
}

function PaymentChoice({ ticket, editDraft }: PaymentChoiceProps) {
  const [isNoteSheetOpen, setIsNoteSheetOpen] = useState(false);
  const { paymentMethod, paymentNote } = ticket;
  return (
    <>
      {paymentMethod === 'other' && (
        <Button
          label={paymentNote ? `Paid by ${paymentNote}` : 'Add a note, like Venmo'}
          icon={Pencil}
          variant="text"
          isCompact
          onPress={() => setIsNoteSheetOpen(true)}
        />
      )}
      <SegmentedControl
        label="Payment method"
        options={CHECKOUT_METHOD_OPTIONS}
        value={paymentMethod ?? DEFAULT_PAYMENT_METHOD}
        onChange={(method) =>
          editDraft((draft) => ({ ...draft, paymentMethod: method, paymentNote }))
        }
      />
      {isNoteSheetOpen && (
        <ValueSheet
          title="Other payment"
          initialText={paymentNote ?? ''}
          schema={paymentNoteField}
          field={{ label: 'Paid by', placeholder: 'Venmo, Zelle, gift certificate' }}
          onSave={(note) =>
            editDraft((draft) => ({ ...draft, paymentMethod: 'other', paymentNote: note }))
          }
          onClose={() => setIsNoteSheetOpen(false)}
        />
      )}
    </>
  );
}
