import {
  formatReportRange,
  getComparisonRange,
  getReportRange,
  listChartBars,
  type ReportPeriod,
} from './reportPeriod';

const TODAY = '2027-03-09';

it.each<[ReportPeriod, string, string]>([
  [{ unit: 'week', offset: 0 }, '2027-03-07', '2027-03-09'],
  [{ unit: 'month', offset: 0 }, '2027-03-01', '2027-03-09'],
  [{ unit: 'month', offset: -1 }, '2027-02-01', '2027-02-28'],
  [{ unit: 'year', offset: 0 }, '2027-01-01', '2027-03-09'],
])('reports %j from %s to %s', (period, startDate, endDate) => {
  expect(getReportRange(period, TODAY)).toEqual({ startDate, endDate });
});

it.each<[ReportPeriod, string, string, string]>([
  [{ unit: 'week', offset: 0 }, TODAY, '2027-02-28', '2027-03-02'],
  [{ unit: 'month', offset: 0 }, TODAY, '2027-02-01', '2027-02-09'],
  [{ unit: 'month', offset: 0 }, '2027-03-30', '2027-02-01', '2027-02-28'],
  [{ unit: 'month', offset: 0 }, '2027-02-28', '2027-01-01', '2027-01-31'],
  [{ unit: 'month', offset: -1 }, TODAY, '2027-01-01', '2027-01-31'],
  [{ unit: 'year', offset: 0 }, '2028-02-29', '2027-01-01', '2027-02-28'],
  [
    { unit: 'custom', range: { startDate: '2027-03-04', endDate: '2027-03-06' } },
    TODAY,
    '2027-03-01',
    '2027-03-03',
  ],
])('compares %j on %s with %s to %s', (period, today, startDate, endDate) => {
  expect(getComparisonRange(period, today)).toEqual({ startDate, endDate });
});

it('charts the six latest months', () => {
  const bars = listChartBars({ unit: 'month', offset: 0 }, '2027-03-31');
  expect(bars.map(({ label }) => label)).toEqual(['Oct', 'Nov', 'Dec', 'Jan', 'Feb', 'Mar']);
});

it('charts every day of a custom range exactly once', () => {
  const range = { startDate: '2027-03-01', endDate: '2027-03-09' };
  const bars = listChartBars({ unit: 'custom', range }, TODAY);
  expect(bars.map((bar) => formatReportRange(bar.range, TODAY))).toEqual([
    'Mar 1',
    'Mar 2–3',
    'Mar 4',
    'Mar 5–6',
    'Mar 7',
    'Mar 8–9',
  ]);
});

it.each([
  ['2027-02-28', '2027-03-02', 'Feb 28–Mar 2'],
  ['2026-03-01', '2026-03-09', 'Mar 1–9, 2026'],
  ['2026-01-01', '2026-12-31', '2026'],
  ['2026-12-27', '2027-01-02', 'Dec 27, 2026–Jan 2, 2027'],
])('formats %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatReportRange({ startDate, endDate }, TODAY)).toBe(expectedText);
});
