/** Property: a report, the tickets behind it and the exported files show the same cents. */
import * as fc from 'fast-check';

import { addCustomer, addDraft, BALM_SKU, LIPSTICK_SKU } from '../../../dev/testing/factories';
import { listRecords } from '../../../dev/testing/inspection';
import { parseCsv } from '../../../dev/testing/spreadsheets';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';
import type { DateRange } from '../../domain/dateRange';
import { addLocalDays, parseLocalDate } from '../../domain/dates';
import { recordPayment } from '../../storage/paymentRepository';
import { listBestSellers, listTopCustomers } from '../../storage/reportRepository';
import { completeTicket, voidTicket } from '../../storage/saleRepository';
import { buildLinesCsv, buildPaymentsCsv, buildTicketsCsv } from '../export/salesExport.model';
import { buildYearSummaryCsv } from '../export/yearSummary.model';
import { loadReport } from './report.model';

const SEED = 20_270_309;
const TODAY = '2026-12-31';

const dateArbitrary = fc
  .integer({ min: 0, max: 120 })
  .map((dayCount) => addLocalDays('2025-12-01', dayCount));
const rangeArbitrary = fc
  .tuple(dateArbitrary, dateArbitrary)
  .map(([first, second]) =>
    first < second ? { startDate: first, endDate: second } : { startDate: second, endDate: first },
  );
const ticketArbitrary = fc.record({
  saleDate: dateArbitrary,
  hour: fc.constantFrom(0, 12, 23),
  customerIndex: fc.nat(4),
  status: fc.constantFrom('completed', 'completed', 'completed', 'draft', 'voided'),
  method: fc.constantFrom('cash', 'card', 'check', 'other', 'later'),
  laterPaymentCents: fc.nat(900),
  options: fc.record({
    quantities: fc.record({
      [BALM_SKU]: fc.integer({ min: 1, max: 9 }),
      [LIPSTICK_SKU]: fc.integer({ min: 1, max: 3 }),
    }),
    discountCents: fc.nat(2000),
    taxRatePpm: fc.nat(120_000),
    shippingCents: fc.nat(900),
  }),
});

async function createDeviceWithTickets(): Promise<TestDevice> {
  const device = await createSyncedDevice();
  const customerIds = await Promise.all(Array.from({ length: 5 }, () => addCustomer(device)));
  for (const plan of await fc.sample(ticketArbitrary, { seed: SEED, numRuns: 150 })) {
    device.setClock(new Date(parseLocalDate(plan.saleDate).setHours(plan.hour, 30)));
    const customerId = customerIds[plan.customerIndex];
    const { id: ticketId } = await addDraft(device, { customerId, ...plan.options });
    if (plan.status === 'draft') continue;
    await device.write(completeTicket, { ticketId, method: plan.method });
    if (plan.method === 'later' && plan.laterPaymentCents > 0) {
      const amountCents = plan.laterPaymentCents;
      await device.write(recordPayment, { ticketId, amountCents, method: 'cash', note: null });
    }
    if (plan.status === 'voided') await device.write(voidTicket, ticketId);
  }
  return device;
}

function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function sumColumn(rows: Record<string, string>[], header: string): number {
  return sumValues(rows, (row) => Math.round(Number(row[header]) * 100));
}

function isInRange(date: string | undefined, { startDate, endDate }: DateRange): boolean {
  return date !== undefined && startDate <= date && date <= endDate;
}

function selectSales(csv: string, range: DateRange): Record<string, string>[] {
  return parseCsv(csv).filter(
    (row) => row.Status === 'Completed' && isInRange(row['Sale date'], range),
  );
}

let phone: TestDevice;

function loadRangeReport(range: DateRange) {
  return phone.read(loadReport, { period: { unit: 'custom', range }, today: TODAY });
}

function checkRanges(checkRange: (range: DateRange) => Promise<void>): Promise<void> {
  return fc.assert(fc.asyncProperty(rangeArbitrary, checkRange), { seed: SEED, numRuns: 40 });
}

beforeEach(async () => {
  phone = await createDeviceWithTickets();
});

it('equals the sums over the completed tickets', async () => {
  const allTickets = await listRecords(phone, 'ticket');
  await checkRanges(async (range) => {
    const sales = allTickets.filter(
      ({ status, saleDate }) => status === 'completed' && isInRange(saleDate, range),
    );
    const lines = sales.flatMap((ticket) => ticket.lines);
    const discountCents = sumValues(sales, (ticket) => ticket.discountCents);
    const salesCents =
      sumValues(lines, (line) => line.quantity * line.unitPriceCents) - discountCents;
    expect((await loadRangeReport(range)).totals).toMatchObject({
      ticketCount: sales.length,
      salesCents,
      discountCents,
      taxCents: sumValues(sales, (ticket) => ticket.taxCents),
      totalCents: sumValues(sales, (ticket) => ticket.totalCents),
      profitCents: salesCents - sumValues(lines, (line) => line.quantity * line.unitCostCents),
    });
  });
});

it('equals the sums over the exported tickets, lines and payments', async () => {
  const ticketsCsv = await phone.read(buildTicketsCsv);
  const linesCsv = await phone.read(buildLinesCsv);
  const paymentsCsv = await phone.read(buildPaymentsCsv);
  await checkRanges(async (range) => {
    const { totals, paymentTotals } = await loadRangeReport(range);
    const sales = selectSales(ticketsCsv, range);
    const payments = selectSales(paymentsCsv, range);
    expect(totals).toMatchObject({
      salesCents: sumColumn(sales, 'Sales before tax'),
      taxCents: sumColumn(sales, 'Sales tax'),
      profitCents: sumColumn(sales, 'Profit'),
      balanceDueCents: sumColumn(sales, 'Owed to you'),
      subtotalCents: sumColumn(selectSales(linesCsv, range), 'Amount'),
      costCents: sumColumn(selectSales(linesCsv, range), 'Cost'),
    });
    for (const { method, amountCents } of paymentTotals) {
      const methodPayments = payments.filter((row) => row.Method?.toLowerCase() === method);
      expect(amountCents).toBe(sumColumn(methodPayments, 'Amount'));
    }
  });
});

it('equals the sums over its own bars, rankings and payment methods', async () => {
  await checkRanges(async (range) => {
    const { totals, bars, paymentTotals } = await loadRangeReport(range);
    const customers = await phone.read(listTopCustomers, { range, limit: 100 });
    const products = await phone.read(listBestSellers, { range, limit: 100 });
    expect(sumValues(bars, (bar) => bar.salesCents)).toBe(totals.salesCents);
    expect(sumValues(customers, (entry) => entry.salesCents)).toBe(totals.salesCents);
    expect(sumValues(products, (entry) => entry.amountCents)).toBe(totals.subtotalCents);
    expect(sumValues(paymentTotals, (entry) => entry.amountCents)).toBe(
      totals.totalCents - totals.balanceDueCents,
    );
  });
});

it('equals the total row and the sum of the months in the year summary', async () => {
  const { totals } = await loadRangeReport({ startDate: '2026-01-01', endDate: TODAY });
  const rows = parseCsv(await phone.read(buildYearSummaryCsv, '2026'));
  expect(totals.profitCents).toBeGreaterThan(0);
  expect(sumColumn(rows.slice(0, 12), 'Gross profit')).toBe(totals.profitCents);
  expect(sumColumn(rows.slice(12), 'Gross profit')).toBe(totals.profitCents);
});
