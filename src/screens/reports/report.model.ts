import type { BadgeProps } from '../../components/Badge';
import type { DateRange } from '../../domain/dateRange';
import {
  type ChartBar,
  formatReportRange,
  getComparisonRange,
  getReportRange,
  listChartBars,
  type ReportPeriod,
} from '../../domain/reportPeriod';
import { formatInteger } from '../../domain/text';
import type { Reader } from '../../storage/database';
import {
  type BestSeller,
  getSalesCents,
  getSalesTotals,
  listBestSellers,
  listPaymentTotals,
  listTopCustomers,
  type PaymentTotal,
  type SalesTotals,
  type TopCustomer,
} from '../../storage/reportRepository';
import {
  listStockUseTotals,
  type StockUseReason,
  type StockUseTotal,
} from '../../storage/stockUseRepository';

const RANKING_PREVIEW_LENGTH = 4;

export const STOCK_USE_LABELS: Record<StockUseReason, string> = {
  demo: 'Demos',
  sample: 'Samples',
  gift: 'Gifts',
  personalUse: 'Personal use',
  damaged: 'Damaged',
};

export interface SalesBar extends ChartBar {
  salesCents: number;
}

export interface Report {
  range: DateRange;
  totals: SalesTotals;
  comparison: { range: DateRange; salesCents: number };
  bars: SalesBar[];
  paymentTotals: PaymentTotal[];
  bestSellers: BestSeller[];
  topCustomers: TopCustomer[];
  stockUseTotals: StockUseTotal[];
}

export async function loadReport(
  reader: Reader,
  { period, today }: { period: ReportPeriod; today: string },
): Promise<Report> {
  const range = getReportRange(period, today);
  const comparisonRange = getComparisonRange(period, today);
  const rankingQuery = { range, limit: RANKING_PREVIEW_LENGTH };
  const bars: SalesBar[] = [];
  for (const bar of listChartBars(period, today)) {
    bars.push({ ...bar, salesCents: await getSalesCents(reader, bar.range) });
  }
  return {
    range,
    bars,
    totals: await getSalesTotals(reader, range),
    comparison: {
      range: comparisonRange,
      salesCents: await getSalesCents(reader, comparisonRange),
    },
    paymentTotals: await listPaymentTotals(reader, range),
    bestSellers: await listBestSellers(reader, rankingQuery),
    topCustomers: await listTopCustomers(reader, rankingQuery),
    stockUseTotals: await listStockUseTotals(reader, range),
  };
}

/** Whether neither the period nor any other bar of its chart has something to show. */
export function isReportEmpty({ totals, bars, stockUseTotals }: Report): boolean {
  return (
    totals.ticketCount === 0 &&
    stockUseTotals.length === 0 &&
    bars.every(({ salesCents }) => salesCents === 0)
  );
}

/** Rounds to a label that fits above a bar: "$929", "$1.2k" or "$19k". */
export function formatBarAmount(cents: number): string {
  const dollars = Math.round(cents / 100);
  if (dollars < 1000) return `$${dollars}`;
  const fractionDigitCount = dollars < 10_000 ? 1 : 0;
  return `$${Number((dollars / 1000).toFixed(fractionDigitCount))}k`;
}

/** Returns a badge such as "+12% on Feb 1–9", or null when the earlier period has no sales. */
export function getComparisonBadge(
  salesCents: number,
  comparison: Report['comparison'],
  today: string,
): BadgeProps | null {
  if (comparison.salesCents === 0) return null;
  const rangeText = formatReportRange(comparison.range, today);
  const percent = Math.round(
    (100 * Math.abs(salesCents - comparison.salesCents)) / comparison.salesCents,
  );
  if (percent === 0) return { label: `Level with ${rangeText}`, tone: 'neutral' };
  return salesCents > comparison.salesCents
    ? { label: `+${formatInteger(percent)}% on ${rangeText}`, tone: 'success' }
    : { label: `−${percent}% on ${rangeText}`, tone: 'warning' };
}
