import {
  addDraft,
  addSale,
  addStock,
  BALM_SKU,
  LIPSTICK_SKU,
} from '../../../dev/testing/factories';
import { findTableScans } from '../../../dev/testing/inspection';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { updateProfile } from '../../storage/profileRepository';
import { voidTicket } from '../../storage/saleRepository';
import { adjustStock } from '../../storage/stockRepository';
import { formatBarAmount, getComparisonBadge, loadReport, type Report } from './report.model';

describe('the report on March', () => {
  let phone: TestDevice;

  function loadMarchReport(): Promise<Report> {
    return phone.read(loadReport, { period: { unit: 'month', offset: 0 }, today: '2026-03-31' });
  }

  beforeEach(async () => {
    phone = await createSyncedDevice();
    phone.setClock(new Date(2026, 2, 9, 12));
  });

  it('excludes discounts, tax and shipping from sales and profit', async () => {
    await addSale(phone, {
      quantities: { [BALM_SKU]: 2 },
      discountCents: 200,
      taxRatePpm: 80_000,
      shippingCents: 500,
    });
    expect((await loadMarchReport()).totals).toMatchObject({
      salesCents: 1800,
      taxCents: 144,
      costCents: 1000,
      profitCents: 800,
    });
  });

  it('excludes drafts and voided tickets', async () => {
    await addDraft(phone);
    await phone.write(voidTicket, (await addSale(phone)).id);
    expect(await loadMarchReport()).toMatchObject({
      totals: { ticketCount: 0, salesCents: 0 },
      paymentTotals: [],
      bestSellers: [],
    });
  });

  it('includes a sale on March 31 at 23:58 local time, and none on April 1', async () => {
    phone.setClock(new Date(2026, 2, 31, 23, 58));
    await addSale(phone);
    phone.setClock(new Date(2026, 3, 1, 0, 2));
    await addSale(phone);
    expect((await loadMarchReport()).totals.ticketCount).toBe(1);
  });

  it('keeps the profit of a past sale when the wholesale discount changes', async () => {
    await addSale(phone);
    await phone.write(updateProfile, { wholesaleDiscountPpm: 300_000 });
    expect((await loadMarchReport()).totals.profitCents).toBe(500);
  });

  it('ranks best sellers by amount', async () => {
    await addSale(phone, { quantities: { [BALM_SKU]: 3, [LIPSTICK_SKU]: 2 } });
    expect((await loadMarchReport()).bestSellers).toMatchObject([
      { sku: LIPSTICK_SKU, quantity: 2, amountCents: 3800 },
      { sku: BALM_SKU, quantity: 3, amountCents: 3000 },
    ]);
  });

  it('values demos at cost, and ignores a recount', async () => {
    await addStock(phone, 9);
    await phone.write(adjustStock, [{ sku: BALM_SKU, delta: -2, adjustmentReason: 'demo' }]);
    await phone.write(adjustStock, [{ sku: BALM_SKU, countedQuantity: 4 }]);
    expect((await loadMarchReport()).stockUseTotals).toEqual([
      { reason: 'demo', quantity: 2, costCents: 1000 },
    ]);
  });

  it('reads tickets, lines, payments and movements through indexes', async () => {
    expect(await findTableScans(phone, loadMarchReport)).toEqual(['SCAN profiles']);
  });
});

it.each([
  [11_200, 10_000, '+12% on Feb 1–9'],
  [7500, 10_000, '−25% on Feb 1–9'],
  [10_010, 10_000, 'Level with Feb 1–9'],
])('labels %d against %d cents as "%s"', (salesCents, previousCents, expectedLabel) => {
  const range = { startDate: '2027-02-01', endDate: '2027-02-09' };
  const badge = getComparisonBadge(salesCents, { range, salesCents: previousCents }, '2027-03-09');
  expect(badge?.label).toBe(expectedLabel);
});

it('has no comparison with a period without sales', () => {
  const range = { startDate: '2027-02-01', endDate: '2027-02-09' };
  expect(getComparisonBadge(5000, { range, salesCents: 0 }, '2027-03-09')).toBeNull();
});

it.each([
  [92_850, '$929'],
  [99_950, '$1k'],
  [123_456, '$1.2k'],
  [1_930_820, '$19k'],
])('labels a bar of %d cents as "%s"', (cents, expectedLabel) => {
  expect(formatBarAmount(cents)).toBe(expectedLabel);
});
