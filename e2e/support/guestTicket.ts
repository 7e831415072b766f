import type { Phone } from './phone';

/** From Today, opens the editor for the new guest Odette Marlowe, with one lip balm for 10.00. */
export async function startGuestTicket(phone: Phone): Promise<void> {
  await phone.tapButton('New ticket');
  await phone.fillField('Find or add a name', 'Odette Marlowe');
  await phone.tapButton(/^Add “Odette Marlowe”/);
  await phone.tapButton('Add a product');
  await phone.fillField('Product, shade or item number', 'honey lip balm');
  await phone.tapButton(/^Add Honey Lip Balm/);
  await phone.tapButton(/^Done/);
}

export async function fillDeliveryAddress(phone: Phone): Promise<void> {
  await phone.fillField('Street', '2204 Juniper Ln');
  await phone.fillField('City', 'Austin');
  await phone.fillField('State', 'TX');
  await phone.fillField('ZIP code', '78704');
}
