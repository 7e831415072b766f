import type { Phone } from './phone';

/** Enters `barcode` in the fake camera's field, as a developer does in the preview. */
export async function scanBarcode(phone: Phone, barcode: string): Promise<void> {
  await phone.fillField('Simulated barcode', barcode);
  await phone.getControl('textbox', 'Simulated barcode').press('Enter');
}
