/** The ticket, line and payment files. Each row has its ticket's status, drafts and voids included. */
import { type CsvColumn, formatCsv } from '../../domain/csv';
import { formatPercentInput } from '../../domain/rate';
import type { Ticket } from '../../domain/records';
import { capitalizeText } from '../../domain/text';
import { calculateBalanceDueCents } from '../../domain/ticketBalance';
import type { Reader } from '../../storage/database';
import {
  listExportLines,
  listExportPayments,
  listExportTickets,
} from '../../storage/exportRepository';
import { CHECKOUT_METHOD_LABELS } from '../tickets/ticket.model';
import { defineMoneyColumn, formatLocalTime, PRODUCT_COLUMNS } from './exportColumns';

const TICKET_COLUMNS: CsvColumn<Pick<Ticket, 'number' | 'saleDate' | 'status' | 'customerName'>>[] =
  [
    ['Ticket', ({ number }) => number],
    ['Sale date', ({ saleDate }) => saleDate],
    ['Status', ({ status }) => capitalizeText(status)],
    ['Customer', ({ customerName }) => customerName],
  ];

export async function buildTicketsCsv(reader: Reader): Promise<string> {
  const tickets = await listExportTickets(reader);
  return formatCsv<(typeof tickets)[number]>(
    [
      ...TICKET_COLUMNS,
      ['Source', ({ source }) => (source === 'webSite' ? 'Web site' : 'App')],
      defineMoneyColumn('Subtotal', (row) => row.subtotalCents),
      defineMoneyColumn('Discount', (row) => row.discountCents),
      defineMoneyColumn('Sales before tax', (row) => row.subtotalCents - row.discountCents),
      ['Tax rate (%)', ({ taxRatePpm }) => formatPercentInput(taxRatePpm)],
      defineMoneyColumn('Sales tax', (row) => row.taxCents),
      defineMoneyColumn('Shipping', (row) => row.shippingCents),
      defineMoneyColumn('Total', (row) => row.totalCents),
      defineMoneyColumn('Cost', (row) => row.costCents),
      defineMoneyColumn('Profit', (row) => row.subtotalCents - row.discountCents - row.costCents),
      defineMoneyColumn('Paid', (row) => row.paidCents),
      defineMoneyColumn('Owed to you', (row) => calculateBalanceDueCents(row, row.paidCents)),
    ],
    tickets,
  );
}

export async function buildLinesCsv(reader: Reader): Promise<string> {
  const lines = await listExportLines(reader);
  return formatCsv<(typeof lines)[number]>(
    [
      ...TICKET_COLUMNS,
      ...PRODUCT_COLUMNS,
      ['Quantity', ({ quantity }) => quantity],
      ['Not handed over', ({ backorderedQuantity }) => backorderedQuantity],
      defineMoneyColumn('Unit price', (row) => row.unitPriceCents),
      defineMoneyColumn('Amount', (row) => row.quantity * row.unitPriceCents),
      defineMoneyColumn('Unit cost', (row) => row.unitCostCents),
      defineMoneyColumn('Cost', (row) => row.quantity * row.unitCostCents),
    ],
    lines,
  );
}

export async function buildPaymentsCsv(reader: Reader): Promise<string> {
  const payments = await listExportPayments(reader);
  return formatCsv<(typeof payments)[number]>(
    [
      ...TICKET_COLUMNS,
      ['Paid on', ({ paidAt }) => formatLocalTime(paidAt)],
      ['Method', ({ method }) => CHECKOUT_METHOD_LABELS[method]],
      defineMoneyColumn('Amount', (row) => row.amountCents),
      ['Note', ({ note }) => note],
    ],
    payments,
  );
}
