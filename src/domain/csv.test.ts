import { formatCsv } from './csv';

function formatCell(value: string): string | undefined {
  return formatCsv<string>([['Value', (row) => row]], [value]).split('\r\n')[1];
}

it('starts with a byte order mark, so that Excel keeps accents', () => {
  expect(formatCsv<string>([['Name', (name) => name]], ['Zoë'])).toBe('\ufeffName\r\nZoë\r\n');
});

it.each(['=1+1', '+1 512 555 0143', '-2+3', '@SUM(A1)', '\t=1', '=1\n+1'])(
  'keeps %j as text',
  (text) => {
    expect(formatCell(text)).toBe(`"'${text}"`);
  },
);

it('leaves a negative amount as a number', () => {
  expect(formatCell('-12.50')).toBe('-12.50');
});
