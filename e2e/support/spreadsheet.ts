import type { Phone } from './phone';

export async function chooseCsvFile(
  phone: Phone,
  text: string,
  name = 'My customers.csv',
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(/^Choose (a|another) file/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
