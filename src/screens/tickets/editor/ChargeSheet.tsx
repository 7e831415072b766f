import { useState } from 'react';

import { INPUT_KINDS } from '../../../components/form/FormTextField';
import { ValueSheet } from '../../../components/form/ValueSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { optionalMoneyField, percentField } from '../../../domain/formFields';
import { formatMoney, formatMoneyInput } from '../../../domain/money';
import { formatPercentInput } from '../../../domain/rate';
import type { Ticket } from '../../../domain/records';
import { type AmountChanges, reviseAmounts } from '../../../domain/ticketDraft';
import type { ChargeName } from '../TotalsCard';
import type { EditDraft } from './useDraftEditor';

const DISCOUNT_KINDS = [
  { value: false, label: 'Amount' },
  { value: true, label: 'Percent' },
];

interface ChargeSheetProps {
  chargeName: ChargeName;
  ticket: Ticket;
  editDraft: EditDraft;
  onClose(): void;
}

export function ChargeSheet({ chargeName, ticket, editDraft, onClose }: ChargeSheetProps) {
  const saveAmounts = (changes: AmountChanges) =>
    editDraft((draft) => reviseAmounts(draft, changes));
  switch (chargeName) {
    case 'discount':
      return <DiscountSheet ticket={ticket} onSave={saveAmounts} onClose={onClose} />;
    case 'tax':
      return (
        <ValueSheet
          title="Sales tax"
          initialText={ticket.taxRatePpm ? formatPercentInput(ticket.taxRatePpm) : ''}
          schema={percentField}
          field={{
            label: 'Tax rate',
            hint: 'Applies after the discount. Shipping is not taxed.',
            ...INPUT_KINDS.percent,
          }}
          onSave={(taxRatePpm) => saveAmounts({ taxRatePpm })}
          onClose={onClose}
        />
      );
    case 'shipping':
      return (
        <ValueSheet
          title="Shipping"
          initialText={ticket.shippingCents ? formatMoneyInput(ticket.shippingCents) : ''}
          schema={optionalMoneyField}
          field={{ label: 'Shipping charge', ...INPUT_KINDS.money }}
          onSave={(shippingCents) => saveAmounts({ shippingCents })}
          onClose={onClose}
        />
      );
  }
}

interface DiscountSheetProps {
  ticket: Ticket;
  onSave(changes: AmountChanges): Promise<boolean>;
  onClose(): void;
}

function DiscountSheet({ ticket, onSave, onClose }: DiscountSheetProps) {
  const { discountCents, discountRatePpm, subtotalCents } = ticket;
  const [isPercent, setIsPercent] = useState(discountRatePpm !== null);
  const amountField = optionalMoneyField.refine(
    (cents) => cents <= subtotalCents,
    `The discount can be up to ${formatMoney(subtotalCents)}`,
  );
  const initialAmountText = discountCents ? formatMoneyInput(discountCents) : '';
  return (
    <ValueSheet
      title="Discount"
      initialText={
        discountRatePpm === null ? initialAmountText : formatPercentInput(discountRatePpm)
      }
      schema={isPercent ? percentField : amountField}
      field={
        isPercent
          ? { label: 'Percent off', ...INPUT_KINDS.percent }
          : { label: 'Amount off', ...INPUT_KINDS.money }
      }
      onSave={(value) =>
        onSave(
          isPercent ? { discountRatePpm: value } : { discountCents: value, discountRatePpm: null },
        )
      }
      onClose={onClose}
    >
      <SegmentedControl
        label="Kind of discount"
        options={DISCOUNT_KINDS}
        value={isPercent}
        onChange={setIsPercent}
      />
    </ValueSheet>
  );
}
