/** Builds invoices without a database. */
import type { Payment, Ticket, TicketLine } from '../../src/domain/records';
import { calculateTicketTotals } from '../../src/domain/ticketTotals';
import type { Invoice } from '../../src/storage/invoiceRepository';

export const CUSTOMER_ADDRESS = {
  street: '2204 Juniper Ln',
  city: 'Austin',
  region: 'TX',
  postalCode: '78704',
};

export interface InvoiceOptions {
  lines?: Partial<TicketLine>[];
  ticket?: Partial<Ticket>;
  customer?: Partial<NonNullable<Invoice['customer']>>;
  seller?: Partial<Invoice['seller']>;
  payments?: Partial<Payment>[];
  termsTemplate?: string;
}

const TIMESTAMP = '2027-01-14T12:00:00.000Z';

/** Defaults to an unpaid sale of one lipstick for 19.00 on 2027-01-14. */
export function buildInvoice(options: InvoiceOptions = {}): Invoice {
  const { lines = [{}], payments = [], termsTemplate = '' } = options;
  return {
    ticket: buildTicket(lines.map(buildLine), options.ticket),
    customer: {
      firstName: 'Maria',
      lastName: 'Alvarez',
      phones: ['(512) 555-0143'],
      email: 'maria@example.com',
      address: CUSTOMER_ADDRESS,
      ...options.customer,
    },
    seller: {
      displayName: 'Joanna Reyes',
      email: 'joanna@example.com',
      phone: '(512) 555-0188',
      address: { street: '418 Larkspur Way', city: 'Austin', region: 'TX', postalCode: '78748' },
      ...options.seller,
    },
    payments: payments.map((payment) => ({
      amountCents: 1000,
      method: 'card',
      paidAt: TIMESTAMP,
      ...payment,
    })),
    termsTemplate,
  };
}

function buildLine(line: Partial<TicketLine>, index: number): TicketLine {
  return {
    id: `line-${index}`,
    sku: String(10100 + index),
    name: 'Satin Lipstick',
    shade: 'Rosewood',
    quantity: 1,
    backorderedQuantity: 0,
    unitPriceCents: 1900,
    unitCostCents: 950,
    ...line,
  };
}

function buildTicket(lines: TicketLine[], overrides: Partial<Ticket> = {}): Ticket {
  const amounts = { lines, discountCents: 0, taxRatePpm: 0, shippingCents: 0, ...overrides };
  return {
    id: 'ticket',
    remoteId: null,
    number: 'A-0142',
    customerId: 'customer',
    customerName: 'Maria Alvarez',
    status: 'completed',
    source: 'app',
    discountRatePpm: null,
    paymentMethod: null,
    paymentNote: null,
    saleDate: '2027-01-14',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    completedAt: TIMESTAMP,
    completionId: null,
    voidedAt: null,
    movements: [],
    deliveryOrderStatus: 'none',
    deliveryAttemptCount: 0,
    deliveryRejectionReason: null,
    invoiceEmailStatus: 'none',
    invoiceEmailAttemptCount: 0,
    ...amounts,
    ...calculateTicketTotals(amounts),
  };
}
