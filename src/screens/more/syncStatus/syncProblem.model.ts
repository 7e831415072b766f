import { formatMoney } from '../../../domain/money';
import { formatFullName } from '../../../domain/personName';
import { formatProductName } from '../../../domain/productText';
import type { EntityName, PulledRecords, Ticket } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import type { SyncProblem } from '../../../storage/syncProblemRepository';

interface Subject {
  kind: string;
  name?: string;
}

type SubjectDescribers = {
  [Name in EntityName]?: (record: PulledRecords[Name][number]) => Subject;
};

const SUBJECT_DESCRIBERS: SubjectDescribers = {
  profile: () => ({ kind: 'Your profile and settings' }),
  customer: (customer) => ({ kind: 'Customer', name: formatFullName(customer) }),
  tag: ({ name }) => ({ kind: 'Tag', name }),
  customerTag: () => ({ kind: "A customer's tag" }),
  note: ({ body }) => ({ kind: 'Note', name: body }),
  inventoryItem: ({ sku }) => ({ kind: 'Stock settings', name: `Item ${sku}` }),
  movement: ({ sku }) => ({ kind: 'Stock change', name: `Item ${sku}` }),
  shipment: ({ number }) => ({ kind: 'Shipment', name: number }),
  ticket: ({ number, customerName, totalCents }) => ({
    kind: `Ticket ${number}`,
    name: joinDetails(customerName, formatMoney(totalCents)),
  }),
  payment: ({ amountCents }) => ({ kind: 'Payment', name: formatMoney(amountCents) }),
  reminder: ({ title }) => ({ kind: 'Reminder', name: title }),
  sixThingsList: () => ({ kind: 'Six things list' }),
};

const REASONS_BY_CODE: Record<string, string> = {
  totals_mismatch: 'The amounts on this ticket do not add up.',
  discount_too_large: 'The discount is more than the subtotal.',
  ticket_not_found: 'Its ticket has not reached your company. Fix that ticket first.',
  not_deletable: 'Your company does not allow deleting this.',
  unknown_entity: 'Your company cannot store this yet.',
};

const FIELD_LABELS: Record<string, string> = {
  address: 'the address',
  amountCents: 'the amount',
  anniversary: 'the anniversary',
  birthday: 'the birthday',
  body: 'the text',
  delta: 'the quantity',
  discountCents: 'the discount',
  displayName: 'the name',
  dueAt: 'the due date',
  email: 'the email address',
  firstName: 'the first name',
  lastName: 'the last name',
  lines: 'one of the products',
  lowThreshold: 'the low-stock level',
  name: 'the name',
  phone: 'the phone number',
  phones: 'a phone number',
  shippingCents: 'the shipping charge',
  taxRatePpm: 'the tax rate',
  title: 'the title',
};

export function describeSubject({ entity, payload, serverRecord }: SyncProblem): Subject {
  const describeRecord = SUBJECT_DESCRIBERS[entity] as ((record: object) => Subject) | undefined;
  const record = payload ?? serverRecord;
  return describeRecord && record ? describeRecord(record) : { kind: 'A change you made' };
}

export function describeReason({
  status,
  payload,
  errorCode,
  errorField,
}: Pick<SyncProblem, 'status' | 'payload' | 'errorCode' | 'errorField'>): string {
  if (status === 'conflict') {
    const { lines } = payload as Ticket;
    const products = lines
      .map((line) => `${line.quantity} × ${formatProductName(line)}`)
      .join('; ');
    return `This ticket was completed differently on another device first, and that sale was kept. On this phone it had: ${products}.`;
  }
  const [fieldName = ''] = errorField?.split('.') ?? [];
  const fieldLabel = FIELD_LABELS[fieldName] ?? 'one of the details';
  return REASONS_BY_CODE[errorCode ?? ''] ?? `Your company could not accept ${fieldLabel}.`;
}
