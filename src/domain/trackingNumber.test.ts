import vectors from '../../dev/fixtures/trackingNumbers.json';
import {
  formatTrackingNumber,
  normalizeTrackingNumber,
  parseTrackingNumber,
} from './trackingNumber';

it.each(vectors)('parses $name', ({ barcode, number }) => {
  expect(parseTrackingNumber(barcode)).toBe(number);
});

it.each(['42078745', '420606142718', ']C142060614', '42060614\u001d', '', ' '])(
  'returns null for the routing or empty barcode %j',
  (barcode) => {
    expect(parseTrackingNumber(barcode)).toBeNull();
  },
);

it('keeps a typed FedEx number that resembles a routing barcode', () => {
  expect(normalizeTrackingNumber('4206 0614 2718')).toBe('420606142718');
});

it.each([
  ['1Z7R52X80316492750', 'UPS 1Z7R52X80316492750'],
  ['9405511899560731284617', 'USPS 9405511899560731284617'],
  ['771438629051', 'FedEx 771438629051'],
  ['MV-2044', 'MV-2044'],
])('formats %s as %s', (number, expected) => {
  expect(formatTrackingNumber(number)).toBe(expected);
});
