import { addSale } from '../../dev/testing/factories';
import { findTableScans } from '../../dev/testing/inspection';
import { createSyncedDevice } from '../../dev/testing/testDevice';
import { getInvoice } from './invoiceRepository';

it('reads an invoice by index, except for the single profile row', async () => {
  const phone = await createSyncedDevice();
  const { id } = await addSale(phone);
  expect(await findTableScans(phone, () => phone.read(getInvoice, id))).toEqual(['SCAN profiles']);
});
