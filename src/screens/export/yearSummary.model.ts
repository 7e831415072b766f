/** The file for her accountant: the report's figures for each month, and for the whole year. */
import { type CsvColumn, formatCsv } from '../../domain/csv';
import { type DateRange, getPresetRange } from '../../domain/dateRange';
import { formatLocalDate } from '../../domain/dates';
import type { PaymentMethod } from '../../domain/records';
import type { Reader } from '../../storage/database';
import { getSalesTotals, listPaymentTotals } from '../../storage/reportRepository';
import { listStockUseTotals, STOCK_USE_REASONS } from '../../storage/stockUseRepository';
import { type Report, STOCK_USE_LABELS } from '../reports/report.model';
import { defineMoneyColumn } from './exportColumns';

type PeriodTotals = Pick<Report, 'totals' | 'paymentTotals' | 'stockUseTotals'> & { label: string };

const MONTH_COUNT = 12;
const PAYMENT_HEADERS: Record<PaymentMethod, string> = {
  cash: 'Paid in cash',
  card: 'Paid by card',
  check: 'Paid by check',
  other: 'Paid another way',
};

const COLUMNS: CsvColumn<PeriodTotals>[] = [
  ['Month', ({ label }) => label],
  ['Tickets', ({ totals }) => totals.ticketCount],
  defineMoneyColumn('Subtotal', ({ totals }) => totals.subtotalCents),
  defineMoneyColumn('Discounts', ({ totals }) => totals.discountCents),
  defineMoneyColumn('Sales before tax', ({ totals }) => totals.salesCents),
  defineMoneyColumn('Cost of products sold', ({ totals }) => totals.costCents),
  defineMoneyColumn('Gross profit', ({ totals }) => totals.profitCents),
  defineMoneyColumn('Sales tax', ({ totals }) => totals.taxCents),
  defineMoneyColumn('Shipping charged', ({ totals }) => totals.shippingCents),
  defineMoneyColumn('Total charged', ({ totals }) => totals.totalCents),
  ...Object.entries(PAYMENT_HEADERS).map(([method, header]) =>
    defineMoneyColumn<PeriodTotals>(
      header,
      (row) => row.paymentTotals.find((total) => total.method === method)?.amountCents ?? 0,
    ),
  ),
  defineMoneyColumn('Still owed', ({ totals }) => totals.balanceDueCents),
  ...STOCK_USE_REASONS.map((reason) =>
    defineMoneyColumn<PeriodTotals>(
      `${STOCK_USE_LABELS[reason]} at current cost`,
      (row) => row.stockUseTotals.find((total) => total.reason === reason)?.costCents ?? 0,
    ),
  ),
];

export async function buildYearSummaryCsv(reader: Reader, year: string): Promise<string> {
  const rows: PeriodTotals[] = [];
  for (let month = 1; month <= MONTH_COUNT; month += 1) {
    const range = getPresetRange('This month', `${year}-${String(month).padStart(2, '0')}-01`);
    rows.push(await loadPeriodTotals(reader, formatLocalDate(range.startDate, 'MMMM'), range));
  }
  const yearRange = getPresetRange('This year', `${year}-01-01`);
  rows.push(await loadPeriodTotals(reader, `Total ${year}`, yearRange));
  return formatCsv(COLUMNS, rows);
}

async function loadPeriodTotals(
  reader: Reader,
  label: string,
  range: DateRange,
): Promise<PeriodTotals> {
  return {
    label,
    totals: await getSalesTotals(reader, range),
    paymentTotals: await listPaymentTotals(reader, range),
    stockUseTotals: await listStockUseTotals(reader, range),
  };
}
