import vectors from '../../dev/fixtures/ticketTotals.json';
import { calculateTicketTotals } from './ticketTotals';

// The server's tests read the same vectors.
it.each(vectors)('calculates the totals of $title', (vector) => {
  expect(calculateTicketTotals(vector)).toEqual(vector.expected);
});
