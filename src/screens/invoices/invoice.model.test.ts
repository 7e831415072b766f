import { buildInvoice } from '../../../dev/testing/invoices';
import {
  getBalanceLine,
  getBuyerName,
  getCancellationNotice,
  listChargeLines,
} from './invoice.model';

it.each([
  ['a partly paid sale', 'completed', 1000, { label: 'Balance due', amount: '$9.00' }],
  ['an overpaid sale', 'completed', 2000, { label: 'Overpaid', amount: '$1.00' }],
  ['a paid sale that was voided', 'voided', 1900, { label: 'To refund', amount: '$19.00' }],
] as const)('states the balance of %s', (_, status, amountCents, expectedLine) => {
  const invoice = buildInvoice({ ticket: { status }, payments: [{ amountCents }] });
  expect(getBalanceLine(invoice)).toEqual(expectedLine);
});

it('asks for nothing on an unpaid sale that was voided', () => {
  expect(getBalanceLine(buildInvoice({ ticket: { status: 'voided' } })).amount).toBe('$0.00');
});

it("limits a draft's discount to its subtotal", () => {
  const { ticket } = buildInvoice({ ticket: { status: 'draft', discountCents: 2500 } });
  expect(listChargeLines(ticket)).toContainEqual({ label: 'Discount', amount: '−$19.00' });
});

it("uses the ticket's copy of the name after the customer is deleted", () => {
  expect(getBuyerName({ ...buildInvoice(), customer: null })).toBe('Maria Alvarez');
});

it.each([{ status: 'draft' }, { status: 'voided' }, { source: 'webSite' }] as const)(
  'has no cancellation notice for %j',
  (ticket) => {
    expect(getCancellationNotice(buildInvoice({ ticket }))).toBeNull();
  },
);

it("fills the dates and the seller into the company's terms", () => {
  const termsTemplate = 'Sold {saleDate} by {sellerName}.\r\n\r\nCancel by {cancellationDeadline}.';
  expect(getCancellationNotice(buildInvoice({ termsTemplate }))?.termsParagraphs).toEqual([
    'Sold January 14, 2027 by Joanna Reyes.',
    'Cancel by Tuesday, January 19, 2027.',
  ]);
});

it('leaves a line to write on when she has no address', () => {
  const notice = getCancellationNotice(buildInvoice({ seller: { address: null } }));
  expect(notice?.sellerAddress).toMatch(/^_+$/);
});
