import { z } from 'zod/v3';

import { createOptionalTextField, moneyField } from '../../domain/formFields';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/limits.generated';
import { formatMoney } from '../../domain/money';

export const paymentNoteField = createOptionalTextField(MAX_SHORT_TEXT_LENGTH);

export function createPaymentSchema(balanceDueCents: number) {
  return z.object({
    amountCents: moneyField
      .refine((cents) => cents > 0, 'Enter the amount that she paid')
      .refine(
        (cents) => cents <= balanceDueCents,
        `The balance is ${formatMoney(balanceDueCents)}`,
      ),
    note: paymentNoteField,
  });
}
