import { formatBackorders } from './inventory.model';

function buildBackorders(...customerNames: string[]): { customerName: string; quantity: number }[] {
  return customerNames.map((customerName) => ({ customerName, quantity: 1 }));
}

describe('formatBackorders', () => {
  it("sums the quantities of one customer's tickets", () => {
    const backorders = buildBackorders('Maria Alvarez', 'Denise Brooks', 'Maria Alvarez');
    expect(formatBackorders(backorders)).toBe('2 for Maria, 1 for Denise');
  });

  it('uses full names for customers who share a first name', () => {
    const backorders = buildBackorders('Maria Alvarez', 'Maria Lopez');
    expect(formatBackorders(backorders)).toBe('1 for Maria Alvarez, 1 for Maria Lopez');
  });

  it('counts the customers after the third', () => {
    const backorders = buildBackorders('Ann', 'Bea', 'Cat', 'Dee', 'Eve');
    expect(formatBackorders(backorders)).toBe('1 for Ann, 1 for Bea, 1 for Cat and 2 more');
  });
});
